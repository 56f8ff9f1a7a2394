import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStoreActions } from '../contexts/StoresContext';
import { getErrorMessage, PlanLimitError, UserFacingError } from '../lib/errors';
import { useHaptics } from './useHaptics';

/**
 * Returns `runAction(action)`, which awaits `action()` and resolves to whether it succeeded. A plan
 * limit opens Plans above the current screen, which keeps its draft; any other failure is a toast.
 */
export function useRunAction() {
  const navigation = useNavigation();
  const { showToast, dismissInfoToast } = useStoreActions('toasts');
  const playHaptic = useHaptics();
  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (error instanceof PlanLimitError) {
          // The previous action's "Added" toast would read as the result of the refused one.
          dismissInfoToast();
          navigation.navigate('Plans', error.requirement);
          return false;
        }
        if (!(error instanceof UserFacingError)) console.error(error);
        playHaptic('error');
        showToast({ message: getErrorMessage(error), tone: 'error' });
        return false;
      }
    },
    [navigation, playHaptic, showToast, dismissInfoToast],
  );
}
