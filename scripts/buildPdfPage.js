// Bundles pdfjs-dist and scripts/pdfPage into one HTML file without network access. Runs on install.
const { buildSync } = require('esbuild');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'";

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'pdfPage/main.js')],
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['safari16', 'chrome100'],
  logLevel: 'error',
  write: false,
});

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'pdf-page.html'),
  `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<script>${outputFiles[0].text}</script>
`,
);
