import { memo } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { getKeyChords } from '../../../lib/library/editText';
import { formatAccidentals } from '../../../lib/music/notes';

const STRUCTURE_ITEMS = [
  { label: '[ ]', name: 'another chord', snippet: '[]', cursorOffset: -1 },
  { label: '|', name: 'bar line', snippet: '|' },
  { label: 'Verse', name: 'verse heading', snippet: 'Verse:', isOwnLine: true },
  { label: 'Chorus', name: 'chorus heading', snippet: 'Chorus:', isOwnLine: true },
  { label: 'Bridge', name: 'bridge heading', snippet: 'Bridge:', isOwnLine: true },
];

/** Buttons for the chords of `musicalKey` and for structure. `onInsert` gets an insertSnippet item. */
export const ChordToolbar = memo(function ChordToolbar({ musicalKey, onInsert }) {
  const styles = useStyles(createStyles);
  const chordItems = getKeyChords(musicalKey).map((symbol) => ({
    label: formatAccidentals(symbol),
    name: symbol,
    snippet: `[${symbol}]`,
    variant: 'tinted',
  }));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      {[...chordItems, ...STRUCTURE_ITEMS].map((item) => (
        <Button
          key={item.name}
          label={item.label}
          accessibilityLabel={`Insert ${item.name}`}
          variant={item.variant ?? 'raised'}
          isCompact
          onPress={() => onInsert(item)}
        />
      ))}
    </ScrollView>
  );
});

const createStyles = ({ gutter }) => ({
  toolbar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacingScale.sm, paddingHorizontal: gutter, paddingBottom: spacingScale.sm },
});
