import { MAX_CAPO } from '../../constants/music';
import { createRange } from '../../lib/numbers';
import { ChoiceGrid } from '../ui/ChoiceGrid';

const OPTIONS = createRange(0, MAX_CAPO).map((fret) => ({
  value: fret,
  label: String(fret),
  accessibilityLabel: fret === 0 ? 'No capo' : `Capo on fret ${fret}`,
}));

export function CapoPicker({ capo, onChange }) {
  return (
    <ChoiceGrid accessibilityLabel="Capo" options={OPTIONS} value={capo} onChange={onChange} />
  );
}
