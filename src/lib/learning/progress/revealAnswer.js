/** Returns "correct", "wrong", "missed" (right but not chosen) or "idle" for an option of a graded question. */
export function getOptionState(optionId, chosenIds, correctIds) {
  const isChosen = chosenIds.includes(optionId);
  if (correctIds.includes(optionId)) return isChosen ? 'correct' : 'missed';
  return isChosen ? 'wrong' : 'idle';
}

/** Removes `value` from `values` if it is present, and appends it otherwise. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
