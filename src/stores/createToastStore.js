import { createStore } from 'zustand/vanilla';

/** Holds the one visible toast. Only the most recently registered host displays it. */
export function createToastStore() {
  let nextToastId = 1;
  return createStore((setState) => ({
    toast: null,
    hostIds: [],
    /** `toast` is `{ message, tone, action }`; `tone` is "info" or "error", `action` is `{ label, onPress }`. */
    showToast: (toast) => setState({ toast: { tone: 'info', ...toast, id: nextToastId++ } }),
    dismissToast: (toastId) =>
      setState(({ toast }) => (toast?.id === toastId ? { toast: null } : {})),
    /** Dismisses the visible toast unless it is an error, which the user may not have read yet. */
    dismissInfoToast: () =>
      setState(({ toast }) => (toast?.tone === 'info' ? { toast: null } : {})),
    /** Returns the function that unregisters the host. */
    registerHost(hostId) {
      setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () => setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  }));
}
