import { createRandom } from '../../../src/lib/learning/random';
import { createDriveError } from '../../../src/lib/sync/driveErrors';
import { createEditHistory } from './createEditHistory';
import { createMemoryDrive } from './createMemoryDrive';
import { createSyncDevice } from './createSyncDevice';
import { createUserActions } from './createUserActions';
import { findViolations } from './findViolations';

const DEVICE_NAMES = ['a', 'b', 'c'];
const STEP_COUNT = 120;
const START_MS = Date.UTC(2027, 0, 1);
const MAX_STEP_MS = 60000;
const MAX_SKEW_MS = 2 * 24 * 60 * 60 * 1000;
const MAX_FINAL_ROUND_COUNT = 6;

// The stores do no I/O here, so after one macrotask every device is idle or waits for a request.
const flushMicrotasks = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Runs the schedule of `seed`: three devices edit and sync, and their requests are held and
 * delivered one at a time in random order. Then the faults stop and every device syncs.
 * Resolves to `{ violations, eventCounts }`.
 */
export async function simulateSchedule(seed) {
  const random = createRandom(seed);
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const eventCounts = {};
  const countEvent = (name) => {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  };
  let nowMs = START_MS;
  const drive = createMemoryDrive({
    isGoogleDrive: seed % 2 === 0,
    getTimestampMs: () => nowMs,
  });
  const heldRequests = new Map();
  const history = createEditHistory();

  const devices = [];
  for (const name of DEVICE_NAMES) {
    const skewMs = Math.round((random() * 2 - 1) * MAX_SKEW_MS);
    const device = createSyncDevice({
      name,
      drives: { dropbox: drive },
      getTimestampMs: () => nowMs + skewMs,
    });
    await device.launchApp();
    await device.connectDrive();
    devices.push(device);
  }
  const userActions = createUserActions({ drive, history, pickItem });
  await userActions.addSong(devices[0]);
  await userActions.addSetlist(devices[0]);
  for (const device of devices) await device.syncNow();
  for (const device of devices) {
    device.interceptRequest = (sendRequest, method, argument) =>
      new Promise((resolve, reject) =>
        heldRequests.set(device, { sendRequest, method, argument, resolve, reject }),
      );
  }

  const findHeldWrites = () =>
    [...heldRequests.values()]
      .filter(({ method }) => ['upload', 'remove'].includes(method))
      .map(({ argument }) => argument);

  function takeRequest(device) {
    const request = heldRequests.get(device);
    heldRequests.delete(device);
    return request;
  }

  async function applyRequest({ sendRequest, method, argument }) {
    if (method === 'upload' && findHeldWrites().some(({ name }) => name === argument.name))
      countEvent('racingUpload');
    return sendRequest().catch((error) => {
      if (error.code === 'drive-changed') countEvent('failedPrecondition');
      throw error;
    });
  }

  function deliverRequest(device) {
    const request = takeRequest(device);
    if (request) request.resolve(applyRequest(request));
    else if (random() < 0.5) device.syncNow();
  }

  const faults = {
    async loseResponse(device) {
      const request = takeRequest(device);
      if (!request) return false;
      await Promise.allSettled([applyRequest(request)]);
      request.reject(createDriveError('drive-offline'));
      return true;
    },
    // The held request is never answered, so the previous process writes nothing more.
    async killApp(device) {
      const request = takeRequest(device);
      if (request && random() < 0.5) await Promise.allSettled([applyRequest(request)]);
      await device.launchApp();
      return true;
    },
    toggleOffline(device) {
      device.errorCode = device.errorCode === null && random() < 0.5 ? 'drive-offline' : null;
      return device.errorCode !== null;
    },
  };

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    nowMs += 1 + Math.floor(random() * MAX_STEP_MS);
    const device = pickItem(devices);
    const roll = random();
    if (roll < 0.75) {
      deliverRequest(device);
    } else {
      const [name, runEvent] = pickItem(Object.entries(roll < 0.93 ? userActions : faults));
      if (await runEvent(device, findHeldWrites())) countEvent(name);
    }
    await flushMicrotasks();
  }

  for (const device of devices) {
    Object.assign(device, { errorCode: null, interceptRequest: (sendRequest) => sendRequest() });
    const request = takeRequest(device);
    request?.resolve(applyRequest(request));
  }
  await flushMicrotasks();
  let isQuiescent = false;
  for (let roundIndex = 0; roundIndex < MAX_FINAL_ROUND_COUNT && !isQuiescent; roundIndex += 1) {
    for (const device of devices) {
      device.requests.length = 0;
      await device.syncNow();
    }
    isQuiescent = devices.every(({ requests }) => requests.length === 1);
  }
  if (devices[0].getState('songs').songs.some(({ title }) => title.endsWith('(conflict)')))
    countEvent('conflict');
  return { violations: findViolations({ drive, devices, history, isQuiescent }), eventCounts };
}
