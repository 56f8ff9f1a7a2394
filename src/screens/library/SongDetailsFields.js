import { useController } from 'react-hook-form';
import { CapoPicker } from '../../components/music/CapoPicker';
import { TempoField } from '../../components/music/TempoField';
import { AppText } from '../../components/ui/AppText';
import { ChoiceGrid } from '../../components/ui/ChoiceGrid';
import { FormTextField } from '../../components/ui/FormTextField';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { COMMON_TIME_SIGNATURES, MAJOR_KEYS, MINOR_KEYS } from '../../constants/music';
import { getKeyInfo } from '../../lib/music/keys';
import { formatAccidentals } from '../../lib/music/notes';
import { getSoundingKey } from '../../lib/music/songKeys';

const MODE_OPTIONS = [
  { value: false, label: 'Major' },
  { value: true, label: 'Minor' },
];

const getKeys = (isMinor) => (isMinor ? MINOR_KEYS : MAJOR_KEYS);

function KeyField({ control }) {
  const { value, onChange, onBlur } = useController({ control, name: 'originalKey' }).field;
  const { isMinor, pitchClass } = getKeyInfo(value);
  const options = getKeys(isMinor).map((key) => ({
    value: key,
    label: formatAccidentals(key),
    accessibilityLabel: `Key of ${key}`,
  }));

  function chooseKey(key) {
    onChange(key);
    // Marks the field as touched, so that the editor keeps even the default key.
    onBlur();
  }

  return (
    <>
      <SectionLabel
        label="Original key"
        value="Of the chords as written"
        valueColor="textSecondary"
      />
      <SegmentedControl
        accessibilityLabel="Mode"
        options={MODE_OPTIONS}
        value={isMinor}
        onChange={(nextIsMinor) => chooseKey(getKeys(nextIsMinor)[pitchClass])}
      />
      <ChoiceGrid
        accessibilityLabel="Original key"
        options={options}
        value={getKeys(isMinor)[pitchClass]}
        onChange={chooseKey}
      />
    </>
  );
}

function TimeSignatureField({ control }) {
  const { field, formState } = useController({ control, name: 'timeSig' });
  const timeSigs = new Set([
    ...COMMON_TIME_SIGNATURES,
    formState.defaultValues.timeSig,
    field.value,
  ]);
  const options = Array.from(timeSigs, (timeSig) => ({ value: timeSig, label: timeSig }));
  return (
    <>
      <SectionLabel label="Time signature" />
      <ChoiceGrid
        accessibilityLabel="Time signature"
        options={options}
        value={field.value}
        onChange={field.onChange}
        columnCount={4}
      />
    </>
  );
}

function CapoField({ control, transpose }) {
  const capoField = useController({ control, name: 'capo' }).field;
  const writtenCapoField = useController({ control, name: 'writtenCapo' }).field;
  const originalKey = useController({ control, name: 'originalKey' }).field.value;
  const writtenCapo = writtenCapoField.value;
  const shapeCapo = writtenCapo || capoField.value;
  const soundingKey = getSoundingKey({ originalKey, writtenCapo, transpose });
  return (
    <>
      <SectionLabel label="Capo" value={`Sounds in ${formatAccidentals(soundingKey)}`} />
      <CapoPicker capo={capoField.value} onChange={capoField.onChange} />
      {shapeCapo > 0 ? (
        <SwitchRow
          title={`Chords are written for capo ${shapeCapo}`}
          subtitle={
            writtenCapo > 0 ? 'They are the shapes you play' : 'Off: they are the chords you hear'
          }
          isOn={writtenCapo > 0}
          onChange={(isOn) => writtenCapoField.onChange(isOn ? shapeCapo : 0)}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          A capo changes the shapes you play. The song keeps its key.
        </AppText>
      )}
    </>
  );
}

/** The fields of songDetailsSchema, shared by the editor and the import preview. `lookup` follows the artist. */
export function SongDetailsFields({ control, transpose, lookup }) {
  return (
    <>
      <FormTextField control={control} name="title" label="Title" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="artist"
        label="Artist"
        autoCapitalize="words"
        placeholder="Optional"
      />
      {lookup}
      <TempoField control={control} />
      <TimeSignatureField control={control} />
      <KeyField control={control} />
      <CapoField control={control} transpose={transpose} />
    </>
  );
}
