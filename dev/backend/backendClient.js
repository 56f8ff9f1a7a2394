import { BACKEND_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from './settings';

const { projectId, apiKey } = FIREBASE_OPTIONS;
const AUTH_URL = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.auth}`;
const IDENTITY_URL = `${AUTH_URL}/identitytoolkit.googleapis.com/v1`;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.functions}/${projectId}/us-central1`;
const INBOX_URL = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.inbox}`;
// The Auth emulator's documented bearer token for administrative requests.
const EMULATOR_ADMIN_TOKEN = 'owner';
const SMS_GATEWAY_DOMAIN = 'sms.strumcue.test';

async function requestJson(url, { body, bearerToken } = {}) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      // The emulators close an idle connection after 5 s, which fails a request that reuses it just then.
      Connection: 'close',
      ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (response.ok) return JSON.parse(text);
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  throw Object.assign(new Error(`${url} returned status ${response.status}: ${text}`), {
    details: isJson ? JSON.parse(text).error?.details : undefined,
  });
}

/** Calls the callable `name`, signed out if `idToken` is undefined. */
export async function callFunction(name, data, idToken) {
  const { result } = await requestJson(`${FUNCTIONS_URL}/${name}`, {
    body: { data: data ?? null },
    bearerToken: idToken,
  });
  return result;
}

/** Creates a password account and returns its uid. */
export async function createAccount({ email, password, isVerified = true }) {
  const { localId } = await requestJson(`${IDENTITY_URL}/projects/${projectId}/accounts`, {
    body: { email, password, emailVerified: isVerified },
    bearerToken: EMULATOR_ADMIN_TOKEN,
  });
  return localId;
}

async function requestIdToken(method, credentials) {
  const { idToken } = await requestJson(`${IDENTITY_URL}/accounts:${method}?key=${apiKey}`, {
    body: { ...credentials, returnSecureToken: true },
  });
  return idToken;
}

export const signInWithPassword = ({ email, password }) =>
  requestIdToken('signInWithPassword', { email, password });

export const signInWithToken = (customToken) =>
  requestIdToken('signInWithCustomToken', { token: customToken });

/** Returns the newest code sent to `destination`, an e-mail address or an E.164 number. */
export async function readSignInCode(destination) {
  const recipient = destination.includes('@')
    ? destination.toLowerCase()
    : `${destination.slice(1)}@${SMS_GATEWAY_DOMAIN}`;
  const messages = await requestJson(`${INBOX_URL}/messages?to=${encodeURIComponent(recipient)}`);
  if (messages.length === 0) throw new Error(`The inbox has no message for ${recipient}`);
  return messages.at(-1).code;
}

/** Returns the newest `{ oobCode, oobLink }` of `requestType` "VERIFY_EMAIL" or "PASSWORD_RESET". */
export async function readEmailAction(email, requestType) {
  const { oobCodes } = await requestJson(`${AUTH_URL}/emulator/v1/projects/${projectId}/oobCodes`);
  const action = oobCodes.findLast(
    (candidate) => candidate.email === email && candidate.requestType === requestType,
  );
  if (!action) throw new Error(`The Auth emulator has no ${requestType} action for ${email}`);
  return action;
}

/** The inbox opens last, so an answer from it means that the backend is seeded and ready. */
export const isBackendRunning = () =>
  requestJson(`${INBOX_URL}/ready`).then(
    () => true,
    () => false,
  );
