import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui/Button';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { formatCount } from '../../../lib/format';
import { CapHint } from './CapHint';
import { useSongCapacity } from './useSongCapacity';

/** Saves the selection or, while it exceeds the plan's cap, offers to reduce it or to open Plans. */
export function ReviewActions({ selection: { selectedIds, keepFirst }, isSaving, onSave }) {
  const navigation = useNavigation();
  const { songCount, remainingCount } = useSongCapacity();
  const selectedCount = selectedIds.size;
  const openPlans = () => navigation.navigate('Plans', { songCount: songCount + selectedCount });
  return (
    <>
      <CapHint addedCount={selectedCount} />
      {selectedCount > remainingCount ? (
        <Row gap="sm" align="stretch">
          {remainingCount > 0 && (
            <Button
              label={`Keep first ${remainingCount}`}
              variant="raised"
              onPress={() => keepFirst(remainingCount)}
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
