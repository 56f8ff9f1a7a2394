import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';

/** Steps through the songs of a file that holds several. */
export function SongPager({ index, count, onSelect, onRemove }) {
  return (
    <Row gap="sm">
      <AppText variant="bodyStrong" style={FLEXIBLE}>
        Song {index + 1} of {count}
      </AppText>
      <Button label="Leave out" variant="plain" isCompact onPress={onRemove} />
      <IconButton
        icon="chevron-back"
        variant="raised"
        accessibilityLabel="Previous song"
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <IconButton
        icon="chevron-forward"
        variant="raised"
        accessibilityLabel="Next song"
        isDisabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </Row>
  );
}
