import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver read `text` when it changes on the focused screen, since React Native implements
 * live regions only on Android. With `includesInitialText` it is also read on mount.
 */
export function useAnnouncement(text, { includesInitialText = false } = {}) {
  const navigation = use(NavigationContext);
  const previousTextRef = useRef(includesInitialText ? null : text);
  useEffect(() => {
    const hasChanged = text !== previousTextRef.current;
    previousTextRef.current = text;
    const isFocused = navigation?.isFocused() ?? true;
    if (Platform.OS === 'ios' && text && hasChanged && isFocused)
      AccessibilityInfo.announceForAccessibility(text);
  }, [text, navigation]);
}
