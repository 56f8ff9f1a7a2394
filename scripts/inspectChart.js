// Usage: npm run -s inspect-chart -- [--transpose N] [--capo N] FILE...
// Runs each file through the app's import path and prints one line of JSON for it.
import { buildChart } from '../src/lib/chart/buildChart';
import { getTokenText } from '../src/lib/chart/chartChords';
import { createFileError } from '../src/lib/files/fileErrors';
import { readImportBatch } from '../src/lib/files/readImportBatch';
import { nodePdfReader, openLocalFile } from './nodeImportServices';

const OPTION_NAMES = ['--transpose', '--capo'];

// node:util's parseArgs rejects a negative value such as "--transpose -2".
function parseArguments(args) {
  const overrides = {};
  const filePaths = [];
  for (let index = 0; index < args.length; index += 1) {
    const argument = args[index];
    if (OPTION_NAMES.includes(argument)) {
      index += 1;
      const value = Number(args[index]);
      if (!Number.isInteger(value))
        throw new TypeError(`${argument} must be an integer, received "${args[index]}"`);
      overrides[argument.slice(2)] = value;
    } else {
      filePaths.push(argument);
    }
  }
  return { overrides, filePaths };
}

function describeLine({ type, text, marks }) {
  const chordMarks = marks.filter(({ token }) => token.kind === 'chord');
  const annotationMarks = marks.filter(({ token }) => token.kind !== 'chord');
  return {
    type,
    text,
    chords: chordMarks.map(({ token, column }) => ({ symbol: token.symbol, column })),
    annotations: annotationMarks.map(({ token, column }) => ({
      text: getTokenText(token),
      column,
    })),
  };
}

function describeSong(song) {
  const { soundingKey, bars, lines } = buildChart(song);
  const { title, artist, capo, bpm, chordPro } = song;
  return {
    title,
    artist,
    soundingKey,
    capo,
    bpm,
    barCount: bars.length,
    chordPro,
    lines: lines.map(describeLine),
  };
}

// `error` is set if no song was read. `refusals` names each zip entry or song that was left out.
async function inspectFile(filePath, overrides) {
  const { items, refusals, delegatedFile } = await readImportBatch(
    { files: [await openLocalFile(filePath)] },
    { pdfReader: nodePdfReader },
  );
  const firstError = delegatedFile
    ? createFileError(`${delegatedFile.kind}-file`)
    : refusals[0]?.error;
  return {
    file: filePath,
    error: items.length > 0 ? null : firstError.message,
    songs: items.map(({ draft }) => describeSong({ ...draft, ...overrides })),
    refusals: refusals.map(({ name, error }) => ({ name, error: error.message })),
  };
}

async function inspectFiles({ overrides, filePaths }) {
  for (const filePath of filePaths)
    console.log(JSON.stringify(await inspectFile(filePath, overrides)));
}

inspectFiles(parseArguments(process.argv.slice(2)));
