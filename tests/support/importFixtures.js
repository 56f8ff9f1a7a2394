import { PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';

const PAGE_SIZE = [612, 792];
const FONT_SIZE = 12;
const TITLE_FONT_SIZE = 20;
const LINE_PITCH = 15;
const MARGIN = 60;
const WAV_SAMPLE_RATE = 8000;

export const createChartText = (title) =>
  `{title: ${title}}\n{artist: Traditional}\n[G]Verse of [C]${title} to [D]sing`;

// Prints a ChordPro `line` as chords over a lyric in a proportional font.
function drawChordLine(page, line, x, y, fonts) {
  let lyric = '';
  line.split(/[[\]]/).forEach((part, index) => {
    if (index % 2 === 0) lyric += part;
    else
      page.drawText(part, {
        x: x + fonts.lyric.widthOfTextAtSize(lyric, FONT_SIZE),
        y,
        size: FONT_SIZE,
        font: fonts.bold,
      });
  });
  page.drawText(lyric, { x, y: y - LINE_PITCH, size: FONT_SIZE, font: fonts.lyric });
}

/** Resolves to a PDF of `pages`, each `{ title, columns }`, where a column lists ChordPro lines. */
export async function createPdfBytes(pages, { isEncrypted = false } = {}) {
  const pdf = await PDFDocument.create();
  const fonts = {
    lyric: await pdf.embedFont(StandardFonts.TimesRoman),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  const topY = PAGE_SIZE[1] - MARGIN;
  for (const { title, columns = [] } of pages) {
    const page = pdf.addPage(PAGE_SIZE);
    if (title)
      page.drawText(title, { x: MARGIN, y: topY, size: TITLE_FONT_SIZE, font: fonts.bold });
    columns.forEach((lines, columnIndex) => {
      const x = MARGIN + (columnIndex * PAGE_SIZE[0]) / 2;
      lines.forEach((line, index) =>
        drawChordLine(page, line, x, topY - (3 + 2 * index) * LINE_PITCH, fonts),
      );
    });
  }
  if (isEncrypted) {
    // The empty password does not match this hash, so a reader must ask for one.
    const hash = PDFHexString.of('ab'.repeat(32));
    pdf.context.trailerInfo.Encrypt = pdf.context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      P: -4,
      O: hash,
      U: hash,
    });
  }
  return pdf.save({ useObjectStreams: false });
}

function createRiffChunk(id, ...parts) {
  const data = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const size = Buffer.alloc(4);
  size.writeUInt32LE(data.length);
  return Buffer.concat([Buffer.from(id), size, data, Buffer.alloc(data.length % 2)]);
}

/** Returns one second of 8-bit mono silence as a WAV file with a `title` and an `artist` tag. */
export function createTaggedWavBytes({ title, artist }) {
  const format = Buffer.from(
    Uint16Array.of(1, 1, WAV_SAMPLE_RATE, 0, WAV_SAMPLE_RATE, 0, 1, 8).buffer,
  );
  return createRiffChunk(
    'RIFF',
    'WAVE',
    createRiffChunk('fmt ', format),
    createRiffChunk(
      'LIST',
      'INFO',
      createRiffChunk('INAM', `${title}\0`),
      createRiffChunk('IART', `${artist}\0`),
    ),
    createRiffChunk('data', Buffer.alloc(WAV_SAMPLE_RATE, 128)),
  );
}
