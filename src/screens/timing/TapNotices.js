import { Notice } from '../../components/ui/Notice';
import { isSectionTypeTapped } from '../../lib/timing/lineTaps';
import { getSectionName } from '../../lib/timing/timedSections';

const TRACK_PROBLEMS = {
  missing: 'Track not found. You can still sing along to the click.',
  unreadable: 'The track can’t be played. Turn on the click and sing along.',
  tooLongToShift:
    'This track is too long to change key, so it is silent. Turn on the click and sing along.',
};
const OUTPUT_PROBLEM = 'The sound couldn’t start. End any call, then try again.';

function getProgressProps({ chart, steps, taps, skipStep, skipAhead }) {
  const isTapped = isSectionTypeTapped(chart, steps, taps);
  if (!skipStep) {
    return isTapped
      ? {
          tone: 'success',
          message: 'The rest follows the sections you tapped. Finish here, or keep going.',
        }
      : { message: 'Tap to the end of this section, and the whole song is timed.' };
  }
  const action = {
    label: 'Skip',
    accessibilityLabel: `Skip to ${getSectionName(chart, skipStep.sectionIndex)}`,
    onPress: skipAhead,
  };
  const nextText = `Next to time: ${getSectionName(chart, skipStep.sectionIndex)}.`;
  return isTapped
    ? { tone: 'success', message: `This follows what you tapped. ${nextText}`, action }
    : { message: `Matching sections will follow this one. ${nextText}`, action };
}

/** Says what is left to tap, and why there is no sound if there is none. */
export function TapNotices({ tapping }) {
  const problem = tapping.hasOutputFailed ? OUTPUT_PROBLEM : TRACK_PROBLEMS[tapping.trackStatus];
  return (
    <>
      {problem && <Notice tone="warning" message={problem} />}
      <Notice {...getProgressProps(tapping)} />
    </>
  );
}
