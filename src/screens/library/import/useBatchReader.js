import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { readImportBatch } from '../../../lib/files/readImportBatch';

/** Runs readImportBatch with a `progress` that is null while idle. Unmounting cancels it. */
export function useBatchReader() {
  const { pdfReader } = useServices();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function readBatch(source) {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (nextProgress) => {
      if (!signal.aborted) setProgress(nextProgress);
    };
    controllerRef.current = controller;
    if (source.files)
      onProgress({
        fileName: source.files[0].name,
        fileIndex: 0,
        fileCount: source.files.length,
        part: null,
      });
    const batch = await readImportBatch(source, { pdfReader, signal, onProgress });
    onProgress(null);
    return batch;
  }

  function cancelReading() {
    controllerRef.current.abort();
    setProgress(null);
  }

  return { progress, readBatch, cancelReading };
}
