const SKIPPED_MESSAGES = {
  'foreign-file':
    'Strumcue did not create this file, so it was skipped. Use Import to add a chart.',
  'oversized-file': 'This file is too large to sync, so it was skipped.',
  'newer-format': 'A newer version of Strumcue saved this. Update the app to sync it.',
  'corrupt-sidecar': 'This file is damaged, so it was skipped.',
  'unreadable-chart':
    'This file could not be read as one song. Save it as UTF-8 text, or delete it from your drive.',
  'rejected-file': 'Your drive refused this file, so it was skipped.',
};
const REPAIRED_MESSAGES = {
  'corrupt-sidecar': 'This file was damaged and has been written again.',
  'incomplete-pair': 'Only half of this song was on your drive. It is complete again.',
};

export const createSkippedProblem = (code, fileName) => ({
  code,
  fileName,
  message: SKIPPED_MESSAGES[code],
  isRepaired: false,
});

const createRepairedProblem = (code, fileName) => ({
  code,
  fileName,
  message: REPAIRED_MESSAGES[code],
  isRepaired: true,
});

/** Returns a problem for each skipped file, other than hidden files such as `.DS_Store`. */
export const listFileProblems = (filesById) =>
  Array.from(filesById.values())
    .filter(({ problem, name }) => problem !== null && !name.startsWith('.'))
    .map(({ problem, name }) => createSkippedProblem(problem, name));

/** Returns the problem of `document` that `uploads` (see selectUploads) repair, or null. */
export function findRepairedProblem({ files, state }, uploads) {
  const corruptFile = uploads.find(({ file }) => file?.problem === 'corrupt-sidecar')?.file;
  if (corruptFile) return createRepairedProblem('corrupt-sidecar', corruptFile.name);
  const holdsContent = (file) => file?.fingerprints?.content === state.parts.content.fingerprint;
  const currentFile = files.find(holdsContent);
  const isHalfMissing = uploads.some(
    ({ role, file }) =>
      role !== currentFile?.role && (role === 'sidecar' ? !holdsContent(file) : !file),
  );
  return currentFile && isHalfMissing
    ? createRepairedProblem('incomplete-pair', currentFile.name)
    : null;
}
