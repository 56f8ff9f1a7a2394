import { useRef } from 'react';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** Asks before a destructive step. `onConfirm` runs after the sheet has closed. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const confirmedActionRef = useRef(null);

  function handleConfirm() {
    confirmedActionRef.current = onConfirm;
    onClose();
  }

  function handleClosed() {
    confirmedActionRef.current?.();
    confirmedActionRef.current = null;
  }

  return (
    <BottomSheet onClose={onClose} onClosed={handleClosed} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      <Button label={confirmLabel} variant="destructive" onPress={handleConfirm} />
      <Button label={cancelLabel} variant="raised" onPress={onClose} />
    </BottomSheet>
  );
}
