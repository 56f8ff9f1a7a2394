import { createPickedFile } from './browserFilePicker';

const filesByUri = new Map();

/** The incomingFiles service for a browser: a file dropped on the page stands in for "Open with". */
export const browserIncomingFiles = {
  subscribe(onUri) {
    const controller = new AbortController();
    function handleDrop(event) {
      const [file] = event.dataTransfer.files;
      if (!file) return;
      event.preventDefault();
      const uri = URL.createObjectURL(file);
      filesByUri.set(uri, createPickedFile({ name: file.name, uri, file }));
      onUri(uri);
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), {
      signal: controller.signal,
    });
    window.addEventListener('drop', handleDrop, { signal: controller.signal });
    return () => controller.abort();
  },
  openFile: async (uri) => filesByUri.get(uri),
};
