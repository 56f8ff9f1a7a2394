import { addNetworkStateListener } from 'expo-network';

export const network = {
  /**
   * Calls `onChange(isConnected)` until the returned function is called. Treat a connection as a
   * prompt to retry: on iOS it does not mean that the internet is reachable.
   */
  observeConnection(onChange) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      onChange(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
