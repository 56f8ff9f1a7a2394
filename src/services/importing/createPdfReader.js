import { createStore } from 'zustand/vanilla';
import { createPdfError } from '../../lib/pdf/pdfErrors';
import { PdfHost } from './PdfHost';

/** The longest wait for the next page, including the start of the WebView. */
export const PAGE_TIMEOUT_MS = 60000;

/**
 * Returns the pdfReader service. `Host` must be mounted while `readPages` runs, one call at a time;
 * it renders nothing until the first PDF. `loadPageHtml` resolves to the result of
 * scripts/buildPdfPage.js, which runs in `WebView`.
 */
export function createPdfReader({ WebView, loadPageHtml }) {
  // A new `pageKey` replaces the WebView, which stops whatever the old one was running.
  const store = createStore(() => ({ html: null, job: null, pageKey: 0 }));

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

      signal?.addEventListener('abort', handleAbort);
      restartTimeout();
      store.setState({ html, job: { bytes, handleMessage, handleCrash } });
      if (signal?.aborted) handleAbort();
    });
  }

  return {
    Host: () => <PdfHost store={store} WebView={WebView} />,

    /** Calls `options.onPage(page, pageCount)` for each page. Rejects once `options.signal` aborts. */
    async readPages(bytes, options) {
      await runJob(store.getState().html ?? (await loadPageHtml()), bytes, options);
    },
  };
}
