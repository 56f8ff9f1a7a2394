import { getStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { clipboard } from './clipboard';
import { haptics } from './haptics';
import { screenLock } from './screenLock';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('reads the clipboard as text', async () => {
  getStringAsync.mockResolvedValue('[G]La');
  await expect(clipboard.readText()).resolves.toBe('[G]La');
});

it('maps the error kind to the error notification', async () => {
  await haptics.playFeedback('error');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
});

it('does not reject on a device without haptics', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('Unavailable'));
  await expect(haptics.playFeedback('selection')).resolves.toMatchObject([{ status: 'rejected' }]);
});

it('releases a screen lock only after its activation has settled', async () => {
  const events = [];
  activateKeepAwakeAsync.mockImplementation(() =>
    new Promise(setImmediate).then(() => events.push('activated')),
  );
  deactivateKeepAwake.mockImplementation((tag) => events.push(`released ${tag}`));
  await screenLock.keepAwake('studio')();
  expect(events).toEqual(['activated', 'released studio']);
});
