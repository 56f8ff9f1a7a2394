import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack`, for a step that is not a screen of its own. */
export function useHardwareBack(onBack, isEnabled = true) {
  const isActive = useIsFocused() && isEnabled;
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
