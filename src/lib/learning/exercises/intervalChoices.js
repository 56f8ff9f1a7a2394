import { createChoiceInput } from '../inputs';
import { shuffleItems } from '../random';
import { capitalizeText, formatQuantity } from '../text';
import { describeInterval, getIntervalName, getSemitoneCount } from '../theory/intervals';

const getIntervalLabel = (interval) => capitalizeText(getIntervalName(interval));

export const formatIntervalSize = (interval) =>
  formatQuantity(getSemitoneCount(interval), 'half step');

/** Returns a choice between `correctInterval` and the other `intervals`. */
export function createIntervalInput(correctInterval, intervals, random) {
  const distractors = shuffleItems(intervals, random).map((interval) => ({
    label: getIntervalLabel(interval),
    feedback: `That would be ${formatIntervalSize(interval)}.`,
  }));
  return createChoiceInput(getIntervalLabel(correctInterval), distractors, random);
}

export const explainIntervalSize = (interval) =>
  `These notes are ${formatIntervalSize(interval)} apart: **${describeInterval(interval)}**.`;
