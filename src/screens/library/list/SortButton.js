import { useState } from 'react';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { SORT_ORDERS } from '../../../lib/library/sortSongs';

export function SortButton({ sortOrder, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, shortLabel } = SORT_ORDERS[sortOrder];
  const actions = Object.entries(SORT_ORDERS).map(([value, order]) => ({
    label: order.label,
    isSelected: value === sortOrder,
    onPress: () => onChange(value),
  }));
  return (
    <>
      <Button
        label={shortLabel}
        accessibilityLabel={`Sort by: ${label}`}
        icon="swap-vertical"
        variant="raised"
        isCompact
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title="Sort by"
        actions={actions}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
