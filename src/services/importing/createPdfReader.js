import { createStore } from 'zustand/vanilla';
import { createPdfError } from '../../lib/pdf/pdfErrors';
import { PdfHost } from './PdfHost';

/** The longest wait for the next page, including the start of the WebView. */
export const PAGE_TIMEOUT_MS = 60000;
/** The WebView outlives a job by this long, so that the PDFs of one import share it. */
export const IDLE_TIMEOUT_MS = 5000;

/**
 * Returns the pdfReader service. The app mounts `Host` once; it renders nothing unless a PDF is
 * being read. `loadPageHtml` resolves to the result of
 * scripts/buildPdfPage.js, which runs in `WebView`.
 */
export function createPdfReader({ WebView, loadPageHtml }) {
  // A new `pageKey` replaces the WebView, which stops whatever the old one was running.
  const store = createStore(() => ({ html: null, job: null, pageKey: 0 }));
  let idleTimerId;
  let previousJob = Promise.resolve();

  function runJob(html, bytes, { onPage, signal }) {
    return new Promise((resolve, reject) => {
      let timerId;
      let readPageCount = 0;

      function finishJob(error) {
        clearTimeout(timerId);
        signal?.removeEventListener('abort', handleAbort);
        store.setState(({ pageKey }) =>
          error ? { html: null, job: null, pageKey: pageKey + 1 } : { job: null },
        );
        idleTimerId = setTimeout(() => store.setState({ html: null }), IDLE_TIMEOUT_MS);
        if (error) reject(error);
        else resolve();
      }
      const handleAbort = () => finishJob(new Error('readPages was aborted by its signal'));
      const handleCrash = () => finishJob(createPdfError('stopped'));

      function restartTimeout() {
        clearTimeout(timerId);
        timerId = setTimeout(handleCrash, PAGE_TIMEOUT_MS);
      }

      function handleMessage({ type, cause, page, pageCount }) {
        try {
          if (type === 'failure') throw createPdfError(cause);
          restartTimeout();
          onPage(page, pageCount);
          readPageCount += 1;
          if (readPageCount === pageCount) finishJob();
        } catch (error) {
          finishJob(error);
        }
      }

      clearTimeout(idleTimerId);
      signal?.addEventListener('abort', handleAbort);
      restartTimeout();
      store.setState({ html, job: { bytes, handleMessage, handleCrash } });
      if (signal?.aborted) handleAbort();
    });
  }

  return {
    Host: () => <PdfHost store={store} WebView={WebView} />,

    /** Calls `options.onPage(page, pageCount)` for each page. Rejects once `options.signal` aborts. */
    readPages(bytes, options) {
      // The page reads one PDF at a time, and "Open with" can start a second import.
      previousJob = Promise.allSettled([previousJob]).then(async () =>
        runJob(store.getState().html ?? (await loadPageHtml()), bytes, options),
      );
      return previousJob;
    },
  };
}
