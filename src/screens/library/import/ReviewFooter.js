import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { formatCount } from '../../../lib/format';
import { CapHint } from './CapHint';
import { useSongRoom } from './useSongRoom';

/** Saves the selection or, while it exceeds the plan's cap, offers to reduce it or to open Plans. */
export function ReviewFooter({ selection: { selectedIds, keepFirst }, isSaving, onSave }) {
  const navigation = useNavigation();
  const { songCount, roomCount } = useSongRoom();
  const selectedCount = selectedIds.size;
  const openPlans = () => navigation.navigate('Plans', { songCount: songCount + selectedCount });
  return (
    <>
      <CapHint addedCount={selectedCount} />
      {selectedCount > roomCount ? (
        <Row gap="sm">
          {roomCount > 0 && (
            <Button
              label={`Keep first ${roomCount}`}
              variant="raised"
              onPress={() => keepFirst(roomCount)}
              style={FLEXIBLE}
            />
          )}
          <Button label="See plans" onPress={openPlans} style={FLEXIBLE} />
        </Row>
      ) : (
        <Button
          label={
            selectedCount > 0
              ? `Save ${formatCount(selectedCount, 'song')}`
              : 'Select songs to save'
          }
          icon="checkmark"
          isBusy={isSaving}
          isDisabled={selectedCount === 0}
          onPress={onSave}
        />
      )}
    </>
  );
}
