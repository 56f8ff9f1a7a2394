const ARTIST_SEPARATOR_PATTERN = / [-–—] /;
const TRACK_NUMBER_PATTERN = /^(?:0\d\.?|\d{1,3}(?:\.| -)) +/;

/** getFileTitle('amazing_grace.cho') returns "amazing grace". */
export const getFileTitle = (fileName) =>
  fileName
    .replace(/\.[A-Za-z][A-Za-z\d]{1,7}$/, '')
    .replace(/[_\s]+/g, ' ')
    .trim();

/** parseTrackFileName('01 John Newton - Amazing Grace.mp3') returns its `{ title, artist }`. */
export function parseTrackFileName(fileName) {
  const [first, ...rest] = getFileTitle(fileName)
    .replace(TRACK_NUMBER_PATTERN, '')
    .split(ARTIST_SEPARATOR_PATTERN);
  return rest.length > 0
    ? { title: rest.join(' - '), artist: first }
    : { title: first, artist: null };
}
