import { colorSchemes } from '../../constants/tokens';
import { buildChart } from '../chart/buildChart';
import { joinDetails } from '../format';
import { formatAccidentals } from '../music/notes';
import { escapeHtml } from './escapeHtml';
import { formatPageHtml } from './formatPageHtml';
import { splitPrintedWords } from './splitPrintedWords';

const { accentText, outline, textSecondary } = colorSchemes.light;
// A longer section may break across pages, so that it does not leave most of a page empty.
const MAX_UNBROKEN_LINE_COUNT = 12;
const LINES_PER_PAGE = 18;
const MAX_COLUMN_LINE_LENGTH = 42;

const CHART_CSS = `
article { padding: 0 0.5em; }
.columns { columns: 2; column-gap: 24pt; margin-top: 12pt; }
.columns section { margin: 0 0 12pt; }
article + article { break-before: page; }
header { border-bottom: 1pt solid ${outline}; padding-bottom: 8pt; }
h1 { margin: 0 0 2pt; font-size: 22pt; line-height: 1.15; letter-spacing: -0.3pt; }
header p { margin: 2pt 0 0; color: ${textSecondary}; font-size: 11pt; white-space: pre-wrap; }
section { margin-top: 12pt; }
section.short, .line { break-inside: avoid; }
h2 {
  margin: 0 0 3pt; color: ${textSecondary}; font-size: 9pt; letter-spacing: 1pt;
  text-transform: uppercase; break-after: avoid;
}
.line { display: flex; flex-wrap: wrap; align-items: flex-end; margin-bottom: 3pt; }
.word { display: flex; align-items: flex-end; max-width: 100%; }
.text { display: block; min-height: 1.3em; white-space: pre-wrap; }
.labels { display: flex; flex-wrap: wrap; color: ${textSecondary}; }
.labels span { padding-right: 0.5em; }
.labels .bar:first-child:not(:last-child) { margin-left: -0.45em; padding-right: 0.2em; }
.chord { color: ${accentText}; font-weight: bold; }
.comment { color: ${textSecondary}; font-style: italic; }
pre { margin: 0; font: 9pt/1.25 Menlo, monospace; white-space: pre-wrap; }`;

function formatSyllableHtml({ labels, text }, hasText) {
  const labelsHtml = labels.map(
    (label) => `<span class="${label.kind}">${escapeHtml(label.text)}</span>`,
  );
  const textHtml = hasText ? `<span class="text">${escapeHtml(text)}</span>` : '';
  return `<span><span class="labels">${labelsHtml.join('')}</span>${textHtml}</span>`;
}

function formatLineHtml(line) {
  if (line.type === 'label') return `<h2>${escapeHtml(line.text)}</h2>`;
  if (line.type === 'tab') return `<pre>${escapeHtml(line.text)}</pre>`;
  const hasText = line.text.trim() !== '';
  const wordsHtml = splitPrintedWords(line).map(
    (word) =>
      `<span class="word">${word.map((syllable) => formatSyllableHtml(syllable, hasText)).join('')}</span>`,
  );
  return `<div class="line ${line.type}">${wordsHtml.join('')}</div>`;
}

function formatSectionsHtml({ lines, sections }) {
  return sections
    .map(({ firstLineIndex }, index) => {
      const sectionLines = lines.slice(firstLineIndex, sections[index + 1]?.firstLineIndex);
      const className = sectionLines.length <= MAX_UNBROKEN_LINE_COUNT ? 'short' : 'long';
      return `<section class="${className}">${sectionLines.map(formatLineHtml).join('\n')}</section>`;
    })
    .join('\n');
}

/** Returns "Sounds in G · Capo 2 · F shapes · 84 BPM · 3/4". */
export const formatChartDetails = (song, chart) =>
  joinDetails(
    `Sounds in ${formatAccidentals(chart.soundingKey)}`,
    song.capo > 0 && `Capo ${song.capo} · ${formatAccidentals(chart.shapeKey)} shapes`,
    song.bpm && `${song.bpm} BPM`,
    song.timeSig,
  );

// Two columns save a page turn, if the lines are short enough not to wrap.
const fitsTwoColumns = ({ lines }) =>
  lines.length > LINES_PER_PAGE && lines.every(({ text }) => text.length <= MAX_COLUMN_LINE_LENGTH);

function formatSongHtml(song) {
  const chart = buildChart(song);
  const detailsHtml = [song.artist, formatChartDetails(song, chart), song.notes]
    .filter(Boolean)
    .map((text) => `<p>${escapeHtml(text)}</p>`);
  const headerHtml = `<header><h1>${escapeHtml(song.title)}</h1>${detailsHtml.join('')}</header>`;
  const className = fitsTwoColumns(chart) ? 'columns' : 'column';
  return `<article>${headerHtml}<div class="${className}">${formatSectionsHtml(chart)}</div></article>`;
}

/**
 * Returns a document with each of `songs` in its displayed key, starting on a new page. A song's
 * optional `notes` are printed under its title. `title` names the print job.
 */
export function formatChartsHtml(songs, title = songs[0]?.title ?? '') {
  return formatPageHtml({ title, css: CHART_CSS, bodyHtml: songs.map(formatSongHtml).join('\n') });
}
