import { useController } from 'react-hook-form';
import { DEFAULT_BPM } from '../../constants/music';
import { useTapTempo } from '../../hooks/useTapTempo';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

/** The `bpm` text field of a form (see bpmFieldSchema), with tap tempo. */
export function TempoField({ control }) {
  const { onChange } = useController({ control, name: 'bpm' }).field;
  const handleTap = useTapTempo((bpm) => onChange(String(bpm)));
  return (
    <FormTextField
      control={control}
      name="bpm"
      label="Tempo (BPM)"
      inputMode="decimal"
      placeholder={`Plays at ${DEFAULT_BPM}`}
      trailing={
        <Button label="Tap tempo" icon="hand-left" variant="plain" isCompact onPress={handleTap} />
      }
    />
  );
}
