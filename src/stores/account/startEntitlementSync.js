import { createRetryScheduler } from './createRetryScheduler';

/** Stores each Entitlement that the server writes for `uid`, until the returned function is called. */
export function startEntitlementSync({ uid, server, network, appState, planStore }) {
  const retryScheduler = createRetryScheduler({ network, appState }, subscribeToServer);
  let unsubscribeFromServer;
  let isStopped = false;

  function handleFailure(error) {
    if (isStopped) return;
    console.warn('Entitlement sync failed and is scheduled for a retry', error);
    unsubscribeFromServer();
    retryScheduler.scheduleWithBackoff();
  }

  function subscribeToServer() {
    unsubscribeFromServer = server.observeEntitlement(uid, {
      onChange: (entitlement) =>
        planStore.getState().saveAccountEntitlement(uid, entitlement).catch(handleFailure),
      onError: handleFailure,
    });
  }

  subscribeToServer();
  return function stopEntitlementSync() {
    isStopped = true;
    retryScheduler.reset();
    unsubscribeFromServer();
  };
}
