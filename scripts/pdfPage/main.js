// The script of the page that src/services/importing/createPdfReader.js runs in a WebView.
import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
import * as pdfjsWorker from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { extractPages } from './extractPages';

// With this global set, pdfjs-dist runs its worker code on the page's own thread.
globalThis.pdfjsWorker = pdfjsWorker;

const postMessage = (message) => globalThis.ReactNativeWebView.postMessage(JSON.stringify(message));
let binaryChunks = [];

function handleMessage({ data }) {
  const { base64, isLast } = JSON.parse(data);
  binaryChunks.push(atob(base64));
  if (!isLast) return;
  const bytes = Uint8Array.from(binaryChunks.join(''), (character) => character.charCodeAt(0));
  binaryChunks = [];
  extractPages(pdfjs, bytes, postMessage);
}

// Android dispatches the event on `document` without bubbling, and iOS on `window`. The capture
// phase receives both.
globalThis.addEventListener('message', handleMessage, { capture: true });
