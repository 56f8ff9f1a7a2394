import { useLayoutEffect } from 'react';
import { useStoreActions } from '../contexts/StoresContext';

/** Dismisses the previous screen's info toast on mount, before any `useEffect` can show a new one. */
export function useClearEarlierToast() {
  const { dismissInfoToast } = useStoreActions('toasts');
  useLayoutEffect(() => {
    dismissInfoToast();
  }, [dismissInfoToast]);
}
