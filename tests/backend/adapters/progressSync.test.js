import { createLogin, createProgress } from '../../support/accountFixtures';
import {
  startListeningDevice,
  startSignedInDevice,
  stopDevices,
  waitUntil,
  waitUntilSynced,
} from './startDevice';

const LESSON_ID = 'lesson-a';
const createStoredProgress = (bestScore) => ({
  records: { lessonProgress: [createProgress(LESSON_ID, bestScore)] },
});

/** Records a score while uploads fail, and returns the function that lets them succeed again. */
async function queueScore(device, score) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const uploadSpy = jest
    .spyOn(device.server, 'uploadProgress')
    .mockRejectedValue(new Error('unavailable'));
  await device.recordAttempt(LESSON_ID, { score, hasPassed: true });
  await waitUntil(() => expect(device.getSync()).toEqual({ status: 'offline', queuedCount: 1 }));
  return () => uploadSpy.mockRestore();
}

afterEach(async () => {
  await stopDevices();
  jest.restoreAllMocks();
});

it('delivers a new score to another device', async () => {
  const login = await createLogin();
  const [phone, tablet] = [await startListeningDevice(login), await startListeningDevice(login)];
  await phone.recordAttempt(LESSON_ID, { score: 80, hasPassed: true });
  await waitUntil(() => expect(tablet.getBestScore(LESSON_ID)).toBe(80));
});

it.each([
  [90, 70],
  [70, 90],
])('merges signed-out scores %i and %i into the best on both devices', async (...scores) => {
  const login = await createLogin();
  const devices = [];
  for (const score of scores) {
    devices.push(await startSignedInDevice(login, createStoredProgress(score)));
    await waitUntilSynced(devices.at(-1));
  }
  await waitUntil(() =>
    expect(devices.map((device) => device.getBestScore(LESSON_ID))).toEqual([90, 90]),
  );
});

it('uploads queued progress when the connection returns', async () => {
  const login = await createLogin();
  const [phone, tablet] = [await startListeningDevice(login), await startListeningDevice(login)];
  const restoreUploads = await queueScore(phone, 75);
  restoreUploads();
  phone.reconnect();
  await waitUntil(() => expect(tablet.getBestScore(LESSON_ID)).toBe(75));
});

it('hides the progress of an account at sign-out', async () => {
  const device = await startSignedInDevice(await createLogin(), createStoredProgress(80));
  await waitUntilSynced(device);
  await device.signOut();
  expect(device.exportRecords()).toEqual([]);
});

it('neither shows nor uploads queued progress under another account', async () => {
  const device = await startSignedInDevice(await createLogin());
  await queueScore(device, 75);
  await device.signOut();
  device.server.uploadProgress.mockClear();
  await device.signInWithPassword(await createLogin());
  await waitUntilSynced(device);
  expect(device.exportRecords()).toEqual([]);
  expect(device.server.uploadProgress).not.toHaveBeenCalled();
});

it('uploads the queue when its account signs in again', async () => {
  const login = await createLogin();
  const [phone, tablet] = [await startListeningDevice(login), await startListeningDevice(login)];
  const restoreUploads = await queueScore(phone, 75);
  await phone.signOut();
  restoreUploads();
  await phone.signInWithPassword(login);
  await waitUntil(() => expect(tablet.getBestScore(LESSON_ID)).toBe(75));
});
