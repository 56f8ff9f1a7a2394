import { colorSchemes } from '../../constants/tokens';
import { escapeHtml } from './escapeHtml';

// A second barrier after escapeHtml: the page can run no script and load nothing.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const PAGE_CSS = `
@page { margin: 16mm; }
body {
  margin: 0; color: ${colorSchemes.light.text}; overflow-wrap: anywhere;
  font: 12pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
}`;

/** Returns a printable document. `title` is text; `bodyHtml` must already be escaped. */
export function formatPageHtml({ title, css, bodyHtml }) {
  return `<!DOCTYPE html>
<html><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${PAGE_CSS}${css}</style>
</head><body>${bodyHtml}</body></html>`;
}
