import { useContext, useEffect, useId, useMemo } from 'react';
import { StoresContext } from '../../../contexts/StoresContext';
import { createToastStore } from '../../../stores/createToastStore';

/**
 * Holds back the app's toast until this unmounts, by registering as a host that displays nothing.
 * Children get a toast store of their own, so a sheet still reports a failure of its own controls.
 */
export function SilencedToasts({ children }) {
  const stores = useContext(StoresContext);
  const hostId = useId();
  const scopedStores = useMemo(() => ({ ...stores, toasts: createToastStore() }), [stores]);
  useEffect(() => stores.toasts.getState().registerHost(hostId), [stores, hostId]);
  return <StoresContext value={scopedStores}>{children}</StoresContext>;
}
