import { colorSchemes } from '../../constants/tokens';
import { formatCount, formatDuration, joinDetails } from '../format';
import { escapeHtml } from '../print/escapeHtml';
import { formatPageHtml } from '../print/formatPageHtml';
import { formatItemKey, getTotalDurationMs } from './setlistItems';

const { outline, textSecondary } = colorSchemes.light;

// The titles must be legible from standing height, with the sheet on the floor.
const SET_SHEET_CSS = `
h1 { margin: 0; font-size: 20pt; }
p { margin: 0; color: ${textSecondary}; font-size: 14pt; font-weight: normal; }
table { width: 100%; margin-top: 10pt; border-collapse: collapse; }
tr { break-inside: avoid; border-top: 1pt solid ${outline}; }
td { padding: 6pt 0; vertical-align: baseline; font-size: 30pt; line-height: 1.15; font-weight: 800; }
.position { padding-right: 14pt; width: 1%; color: ${textSecondary}; font-size: 18pt; white-space: nowrap; }
.key { padding-left: 14pt; font-size: 20pt; text-align: right; white-space: nowrap; }`;

function formatRowHtml(item, index) {
  const notesHtml = item.entry.notes ? `<p>${escapeHtml(item.entry.notes)}</p>` : '';
  return `<tr><td class="position">${index + 1}</td><td>${escapeHtml(item.title)}${notesHtml}</td><td class="key">${escapeHtml(formatItemKey(item))}</td></tr>`;
}

/** Returns a large-type document that lists `items` (see resolveEntry) under the setlist's `name`. */
export function formatSetSheetHtml(name, items) {
  const details = joinDetails(
    formatCount(items.length, 'song'),
    formatDuration(getTotalDurationMs(items)),
  );
  return formatPageHtml({
    title: name,
    css: SET_SHEET_CSS,
    bodyHtml: `<h1>${escapeHtml(name)}</h1><p>${details}</p><table>${items.map(formatRowHtml).join('\n')}</table>`,
  });
}
