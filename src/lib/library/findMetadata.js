import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { importSong } from '../chart/import/importSong';
import { normalizeText } from '../chart/import/normalizeText';
import { captureUserError } from '../errors';
import { parseTrackFileName } from '../files/fileNames';

function readChartHeader(chordPro) {
  const { value } = captureUserError(() => importSong(normalizeText(chordPro)));
  if (!value) return {};
  return {
    title: value.statedFields.includes('title') ? value.draft.title : null,
    artist: value.draft.artist,
  };
}

/**
 * Returns `{ title, artist }`, each `{ value, source }` or null. A field comes from the first source
 * that has it: "chart" (the header of `chordPro`), "tags" or "fileName" (of the backing track).
 */
export function findMetadata({ chordPro = '', tags = {}, fileName = '' }) {
  const candidates = [
    ['chart', readChartHeader(chordPro)],
    ['tags', tags],
    ['fileName', parseTrackFileName(fileName)],
  ];
  function findField(name) {
    const [source, fields] = candidates.find(([, candidate]) => candidate[name]?.trim()) ?? [];
    return source ? { value: fields[name].trim().slice(0, MAX_TITLE_LENGTH), source } : null;
  }
  return { title: findField('title'), artist: findField('artist') };
}
