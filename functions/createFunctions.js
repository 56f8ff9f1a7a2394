import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccount } from './accounts/deleteAccount.js';
import { getSignInOptions } from './accounts/getSignInOptions.js';
import { requestSignInCode } from './codes/requestSignInCode.js';
import { verifySignInCode } from './codes/verifySignInCode.js';
import { listPasskeys, removePasskey } from './passkeys/management.js';
import { beginPasskeyRegistration, finishPasskeyRegistration } from './passkeys/registration.js';
import { beginPasskeySignIn, finishPasskeySignIn } from './passkeys/signIn.js';
import { recheckPurchases } from './purchases/recheckPurchases.js';
import { verifyPurchases } from './purchases/verifyPurchases.js';
import { getClientAddress } from './shared/getClientAddress.js';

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
};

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

  return {
    ...Object.fromEntries(
      Object.entries(CALLABLE_HANDLERS).map(([name, handleCall]) => [
        name,
        createCallable(handleCall),
      ]),
    ),
    recheckPurchases: onSchedule(
      { ...options, schedule: 'every 60 minutes', timeoutSeconds: RECHECK_TIMEOUT_SECONDS },
      () => recheckPurchases(getServices()),
    ),
  };
}
