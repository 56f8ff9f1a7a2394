// Node's counterparts of the services in src/services/importing, for the developer scripts.
import { open, readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { createPdfError } from '../src/lib/pdf/pdfErrors';
import { extractPages } from './pdfPage/extractPages';

async function readFileRange(filePath, offset, length) {
  const handle = await open(filePath);
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** Resolves to a picked file. If `filePath` does not exist, its reads reject. */
export async function openLocalFile(filePath) {
  const [stats] = await Promise.allSettled([stat(filePath)]);
  return {
    name: basename(filePath),
    size: stats.value?.size ?? 0,
    readBytes: async () => new Uint8Array(await readFile(filePath)),
    readRange: (offset, length) => readFileRange(filePath, offset, length),
  };
}

export const nodePdfReader = {
  async readPages(bytes, { onPage }) {
    const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
    const messages = [];
    await extractPages(pdfjs, bytes, (message) => messages.push(message));
    for (const { type, cause, page, pageCount } of messages) {
      if (type === 'failure') throw createPdfError(cause);
      onPage(page, pageCount);
    }
  },
};
