import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useOpenRestore } from '../../../hooks/useOpenRestore';
import { useRunAction } from '../../../hooks/useRunAction';
import { readAudioExtension } from '../../../lib/audio/audioFile';
import { guardFileRead } from '../../../lib/files/fileErrors';
import { formatCount } from '../../../lib/format';
import { useBatchReader } from './useBatchReader';

const PASTED_SOURCE_NAME = 'Pasted text';

/**
 * Reads a source and holds the outcome: a `batch` to review, a `trackFile` to pair with a song, or
 * an `errorMessage`. `incomingUri` is a file from another app, which is read at once.
 */
export function useImportFlow(incomingUri) {
  const openRestore = useOpenRestore();
  const { incomingFiles } = useServices();
  const runAction = useRunAction();
  const { progress, readBatch, cancelReading } = useBatchReader();
  const [outcome, setOutcome] = useState({});

  /** Rejects with a UserFacingError, before a song is chosen, if `trackFile` cannot be a track. */
  async function acceptTrackFile(trackFile) {
    await readAudioExtension(trackFile);
    setOutcome({ trackFile });
  }

  async function readSource(source, sourceName) {
    setOutcome({});
    const batch = await readBatch(source);
    if (!batch) return;
    const { items, refusals, delegatedFile } = batch;
    if (delegatedFile?.kind === 'export') openRestore(delegatedFile.file);
    else if (delegatedFile) await acceptTrackFile(delegatedFile.file);
    else if (items.length === 0 && refusals.length === 1)
      setOutcome({ errorMessage: `${refusals[0].name}: ${refusals[0].error.message}` });
    else setOutcome({ batch: { items, refusals, sourceName, isCorrected: false } });
  }

  const readFiles = (files) =>
    readSource({ files }, files.length === 1 ? files[0].name : formatCount(files.length, 'file'));

  const readIncomingFile = useEffectEvent((uri) =>
    runAction(async () => readFiles([await guardFileRead(() => incomingFiles.openFile(uri))])),
  );
  useEffect(() => {
    if (incomingUri) readIncomingFile(incomingUri);
  }, [incomingUri]);

  function replaceItem(changedItem) {
    const items = outcome.batch.items.map((item) =>
      item.id === changedItem.id ? changedItem : item,
    );
    setOutcome({ batch: { ...outcome.batch, items, isCorrected: true } });
  }

  return {
    ...outcome,
    progress,
    cancelReading,
    readFiles,
    readText: (text) => readSource({ name: PASTED_SOURCE_NAME, text }, PASTED_SOURCE_NAME),
    replaceItem,
    acceptTrackFile,
    clearOutcome: () => setOutcome({}),
  };
}
