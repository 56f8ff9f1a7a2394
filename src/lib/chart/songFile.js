import { chartFieldsSchema } from '../library/songSchema';

const HEADER_PATTERN = new RegExp(
  [
    '^\\s*\\{title: (.*)\\}\\n',
    '(?:\\{artist: (.*)\\}\\n)?',
    '\\{key: (.*)\\}\\n',
    '(?:\\{tempo: (.*)\\}\\n)?',
    '\\{time: (.*)\\}\\n',
    '(?:\\{capo: (.*)\\}\\n)?',
    '\\{x_capo: (.*)\\}\\n',
    '\\{x_transpose: (.*)\\}(?:\\n\\n?|$)',
  ].join(''),
);

/** Returns the text of a standard `.cho` file: the song's fields as directives, then its text. */
export function formatSongFile(song) {
  const directives = [
    ['title', song.title],
    ['artist', song.artist],
    ['key', song.originalKey],
    ['tempo', song.bpm],
    ['time', song.timeSig],
    ['capo', song.writtenCapo || null],
    ['x_capo', song.capo],
    ['x_transpose', song.transpose],
  ].filter(([, value]) => value !== null);
  const header = directives.map(([name, value]) => `{${name}: ${value}}`).join('\n');
  return `${header}\n\n${song.chordPro}\n`;
}

/** The exact inverse of formatSongFile. Returns null if the header was changed or is invalid. */
export function parseSongFile(text) {
  const match = HEADER_PATTERN.exec(text);
  if (!match) return null;
  const [header, title, artist, originalKey, tempo, timeSig, writtenCapo, capo, transpose] = match;
  const result = chartFieldsSchema.safeParse({
    title,
    artist: artist ?? null,
    chordPro: text.slice(header.length).replace(/\n$/, ''),
    originalKey,
    bpm: tempo === undefined ? null : Number(tempo),
    timeSig,
    capo: Number(capo),
    writtenCapo: Number(writtenCapo ?? 0),
    transpose: Number(transpose),
  });
  return result.success ? result.data : null;
}
