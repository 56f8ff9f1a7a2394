/** Wraps `network` so that it also reports changes of the `network` control. */
export function createSwitchedNetwork(network, controls) {
  return {
    observeConnection(onChange) {
      const unsubscribeFunctions = [
        network.observeConnection(onChange),
        controls.subscribe((state, previousState) => {
          if (state.network !== previousState.network) onChange(state.network === 'online');
        }),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
