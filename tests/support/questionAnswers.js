/** Returns an answer that the answer key of `question` accepts. */
export function createCorrectAnswer({ input }) {
  if (input.kind === 'choice') return { optionId: input.correctId };
  if (input.kind === 'fretboard') return { position: input.correctPositions[0] };
  return input.kind === 'rhythm'
    ? { tapTimesMs: input.targetTimesMs }
    : { optionIds: input.correctIds };
}

/** Returns every text of `question` that a learner can see, whichever option they choose. */
export const listQuestionTexts = ({ prompt, explanation, input }) => [
  prompt,
  explanation,
  ...(input.options ?? []).flatMap(({ label, feedback }) =>
    feedback ? [label, feedback] : [label],
  ),
];
