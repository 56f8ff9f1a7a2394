import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';

export function UnshareButton({ arrangement, isCompact, onUnshared }) {
  const { unshareArrangement } = useStoreActions('arrangements');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function confirmUnshare() {
    await unshareArrangement(arrangement);
    showToast({ message: `Unshared “${arrangement.title}”` });
    onUnshared?.();
  }

  return (
    <>
      <Button
        label="Unshare"
        accessibilityLabel={`Unshare ${arrangement.title}`}
        icon="eye-off-outline"
        variant="raised"
        isCompact={isCompact}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={`Unshare “${arrangement.title}”?`}
        message="It leaves the community. You keep your song and your points, and other players keep the copies they made."
        confirmLabel="Unshare"
        onConfirm={() => runAction(confirmUnshare)}
      />
    </>
  );
}
