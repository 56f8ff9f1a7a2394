import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { findMetadata } from '../../../lib/library/findMetadata';

const SOURCE_NAMES = {
  chart: 'the chart’s header',
  tags: 'the track’s tags',
  fileName: 'the track’s file name',
};
const NOTHING_FOUND_MESSAGE =
  'No title or artist found. The lookup reads the chart’s header and the backing track.';

/** Fills in the title and the artist of `form` from the chart text and the track `trackId`. */
export function MetadataLookup({ form, trackId }) {
  const { mediaStore, tagReader } = useServices();
  const fileName = useAppStore('tracks', ({ tracksById }) => tracksById.get(trackId)?.fileName);
  // `{ sourceNames, previousValues }` after a lookup.
  const [result, setResult] = useState(null);

  const setValues = (entries) =>
    entries.forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    );

  const [lookUpMetadata, isLookingUp] = useBusyAction(async () => {
    const file = trackId ? await mediaStore.get(trackId) : null;
    const tags = file ? await tagReader.readTags(file) : {};
    const fields = Object.entries(
      findMetadata({ chordPro: form.getValues('chordPro'), tags, fileName }),
    ).filter(([, field]) => field);
    setResult({
      sourceNames: [...new Set(fields.map(([, { source }]) => SOURCE_NAMES[source]))],
      previousValues: fields.map(([name]) => [name, form.getValues(name)]),
    });
    setValues(fields.map(([name, { value }]) => [name, value]));
  });

  function undoLookup() {
    setValues(result.previousValues);
    setResult(null);
  }

  return (
    <>
      <Button
        label="Look up title and artist"
        icon="search"
        variant="tinted"
        isCompact
        isBusy={isLookingUp}
        onPress={lookUpMetadata}
      />
      {result?.sourceNames.length === 0 && <Notice message={NOTHING_FOUND_MESSAGE} />}
      {result?.sourceNames.length > 0 && (
        <Notice
          tone="success"
          message={`Filled in from ${result.sourceNames.join(' and ')}.`}
          action={{ label: 'Undo', onPress: undoLookup }}
        />
      )}
    </>
  );
}
