import { AppState } from 'react-native';

export const appState = {
  /** Calls `onForeground` at each return to the foreground, until the returned function is called. */
  observeForeground(onForeground) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  },
};
