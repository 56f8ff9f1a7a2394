import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Blocks leaving the screen, by any back gesture or button, while `hasUnsavedChanges`. Returns the
 * props of a ConfirmSheet that asks, and `leaveScreen(navigate)`, which leaves without asking.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [exit, setExit] = useState(null);

  usePreventRemove(hasUnsavedChanges && !exit, ({ data }) => setBlockedAction(data.action));
  // Navigation must wait for the render that lifts the guard.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  const leaveScreen = (navigate) => setExit({ navigate });
  return {
    leaveScreen,
    confirmProps: {
      isVisible: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: () => leaveScreen(() => navigation.dispatch(blockedAction)),
    },
  };
}
