import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccount } from './accounts/deleteAccount.js';
import { getSignInOptions } from './accounts/getSignInOptions.js';
import { arrangementHandlers } from './arrangements/handlers.js';
import { requestSignInCode } from './codes/requestSignInCode.js';
import { verifySignInCode } from './codes/verifySignInCode.js';
import { serveLinks } from './links/serveLinks.js';
import { memberHandlers } from './members/handlers.js';
import { listPasskeys, removePasskey } from './passkeys/management.js';
import { beginPasskeyRegistration, finishPasskeyRegistration } from './passkeys/registration.js';
import { beginPasskeySignIn, finishPasskeySignIn } from './passkeys/signIn.js';
import { recheckPurchases } from './purchases/recheckPurchases.js';
import { verifyPurchases } from './purchases/verifyPurchases.js';
import { getClientAddress } from './shared/getClientAddress.js';
import { teachingHandlers } from './teaching/handlers.js';

const REGION = 'us-central1';
const MAX_INSTANCE_COUNT = 10;
const RECHECK_TIMEOUT_SECONDS = 540;

// A handler takes `({ data, caller, ipAddress }, services)`. `caller` is the decoded ID token, or null.
const CALLABLE_HANDLERS = {
  getSignInOptions,
  requestSignInCode,
  verifySignInCode,
  beginPasskeySignIn,
  finishPasskeySignIn,
  beginPasskeyRegistration,
  finishPasskeyRegistration,
  listPasskeys,
  removePasskey,
  verifyPurchases,
  deleteAccount,
  ...teachingHandlers.callables,
  ...memberHandlers.callables,
  ...arrangementHandlers.callables,
};

// A trigger is `{ collection, handleWrite({ id, before, after }, services) }`; `before` and `after`
// are the document's data, or undefined (never both). Events repeat and arrive in any order.
const TRIGGERS = {
  ...teachingHandlers.triggers,
  ...memberHandlers.triggers,
  ...arrangementHandlers.triggers,
};

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value)]));

/** Returns the Cloud Functions by name. `loadServices` runs on the first call, when `secrets` are readable. */
export function createFunctions({ loadServices, secrets = [] }) {
  const options = { region: REGION, maxInstances: MAX_INSTANCE_COUNT, secrets };
  let services;
  const getServices = () => (services ??= loadServices());

  const createCallable = (handleCall) =>
    onCall(options, ({ data, auth, rawRequest }) =>
      handleCall(
        { data, caller: auth?.token ?? null, ipAddress: getClientAddress(rawRequest) },
        getServices(),
      ),
    );

  const createTrigger = ({ collection, handleWrite }) =>
    onDocumentWritten(
      { ...options, document: `${collection}/{id}`, retry: true },
      async ({ params, data }) => {
        const [before, after] = [data.before.data(), data.after.data()];
        // The emulator also sends an event for a missing document that a transaction only read.
        if (before || after) await handleWrite({ id: params.id, before, after }, getServices());
      },
    );

  return {
    ...mapValues(CALLABLE_HANDLERS, createCallable),
    ...mapValues(TRIGGERS, createTrigger),
    serveLinks: onRequest(options, (request, response) =>
      serveLinks(request, response, getServices()),
    ),
    recheckPurchases: onSchedule(
      { ...options, schedule: 'every 60 minutes', timeoutSeconds: RECHECK_TIMEOUT_SECONDS },
      () => recheckPurchases(getServices()),
    ),
  };
}
