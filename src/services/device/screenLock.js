import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export const screenLock = {
  /** Keeps the screen on until the returned function is called. `tag` identifies the holder. */
  keepAwake(tag) {
    const activation = activateKeepAwakeAsync(tag);
    // Both calls reject on Android while the activity is being destroyed, which releases the lock.
    const settledActivation = Promise.allSettled([activation]);
    return () => settledActivation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
  },
};
