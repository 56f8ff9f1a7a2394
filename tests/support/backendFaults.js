import { getAdminFirestore } from '../../dev/backend/adminFirestore';
import { BACKEND_PORTS } from '../../dev/backend/settings';

const isBackendUrl = ({ port }) => Object.values(BACKEND_PORTS).includes(Number(port));
const isFirestoreUrl = ({ port }) => Number(port) === BACKEND_PORTS.firestore;

/** Disconnects or reconnects the browser, and reports it to the app as the phone's system would. */
export async function setOffline(app, isOffline) {
  await app.page.context().setOffline(isOffline);
  await app.setControls({ network: isOffline ? 'offline' : 'online' });
}

/** Restarts the app without a connection to the backend. The preview's own files still load. */
export async function restartOffline(app) {
  await app.page.route(isBackendUrl, (route) => route.abort());
  await app.restart();
}

/** Ends the fault of restartOffline. */
export async function restoreConnection(app) {
  await app.page.unroute(isBackendUrl);
  await app.setControls({ network: 'offline' });
  await app.setControls({ network: 'online' });
}

/** Leaves Firestore's requests unanswered. The returned function sends them on. */
export async function delayFirestore(app) {
  let resumeRequests;
  const resumption = new Promise((resolve) => (resumeRequests = resolve));
  await app.page.route(isFirestoreUrl, (route) => resumption.then(() => route.continue()));
  return resumeRequests;
}

/** Makes the rules deny every request of `login`, as they do during the deletion of its account. */
export const denyFirestoreAccess = ({ uid }) =>
  getAdminFirestore().doc(`deletedAccounts/${uid}`).set({});

/** Answers the next call of `functionName` with HTTP `status` and the callable protocol's `error`. */
export const refuseNextCall = (app, functionName, { status, error }) =>
  app.page.route(
    `**/${functionName}`,
    (route) =>
      route.fulfill({ status, headers: { 'Access-Control-Allow-Origin': '*' }, json: { error } }),
    { times: 1 },
  );
