import { useSetting } from '../../hooks/useSetting';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';

const OPTIONS = [
  {
    value: 'shapes',
    label: 'Shapes',
    description: 'Charts show the shapes you hold, with the capo on.',
  },
  {
    value: 'concert',
    label: 'Concert',
    description: 'Charts show the chords as they sound, for piano or bass.',
  },
  {
    value: 'nashville',
    label: 'Numbers',
    description: 'Charts show Nashville numbers: 1, 4, 5 and 6m in any key.',
  },
  {
    value: 'hidden',
    label: 'Hidden',
    description: 'Charts show only the lyrics, to sing or play from memory.',
  },
];

/** The setting for how charts name their chords. */
export function ChordNotationPicker() {
  const [notation, saveNotation] = useSetting('chordNotation');
  return (
    <Column gap="sm">
      <SegmentedControl
        accessibilityLabel="Show chords as"
        options={OPTIONS}
        value={notation}
        onChange={saveNotation}
      />
      <AppText variant="caption" color="textSecondary" aria-live="polite">
        {OPTIONS.find(({ value }) => value === notation).description}
      </AppText>
    </Column>
  );
}
