import { useEffect, useId } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Keeps the screen on while `isEnabled` and the component is mounted. */
export function useKeepAwake(isEnabled) {
  const { screenLock } = useServices();
  const tag = useId();
  useEffect(
    () => (isEnabled ? screenLock.keepAwake(tag) : undefined),
    [isEnabled, screenLock, tag],
  );
}
