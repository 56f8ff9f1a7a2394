// Usage: npm run -s inspect-chart -- [--transpose N] [--capo N] FILE...
// Runs each file through the app's import path and prints one line of JSON for it.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { buildChart } from '../src/lib/chart/buildChart';
import { getTokenText } from '../src/lib/chart/chartChords';
import { importCharts } from '../src/lib/chart/importCharts';
import { UserFacingError } from '../src/lib/errors';
import { readChartFile } from '../src/lib/files/readChartFile';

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

async function inspectFile(filePath, overrides) {
  try {
    const { size } = await stat(filePath);
    const file = { name: basename(filePath), size, readBytes: () => readFile(filePath) };
    const { text, fileTitle } = await readChartFile(file);
    const songs = importCharts(text, { fileTitle }).map((draft) =>
      describeSong({ ...draft, ...overrides }),
    );
    return { file: filePath, error: null, songs };
  } catch (error) {
    if (!(error instanceof UserFacingError) && error.code !== 'ENOENT') throw error;
    return { file: filePath, error: error.message, songs: [] };
  }
}

async function inspectFiles({ overrides, filePaths }) {
  for (const filePath of filePaths)
    console.log(JSON.stringify(await inspectFile(filePath, overrides)));
}

inspectFiles(parseArguments(process.argv.slice(2)));
