import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { createLinkServices } from './createLinkServices';

jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));

const INVITE_URL = 'strumcue://join/K7M2QX9P';
const subscription = { remove: jest.fn() };

async function observeUrls(links) {
  const onUrl = jest.fn();
  const unsubscribe = links.observeUrls(onUrl);
  await Promise.resolve();
  return { onUrl, unsubscribe };
}

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockReturnValue(subscription);
});

it('returns an HTTPS invite URL for a link domain', () => {
  expect(createLinkServices('strumcue.test').links.getInviteUrl('K7M2QX9P')).toBe(
    'https://strumcue.test/join/K7M2QX9P',
  );
});

it('returns an invite URL with the app scheme without a link domain', () => {
  expect(createLinkServices('').links.getInviteUrl('K7M2QX9P')).toBe(INVITE_URL);
});

it('reports the launch URL to the first observer only', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);
  const { links } = createLinkServices();
  const observers = [await observeUrls(links), await observeUrls(links)];
  expect(observers.map(({ onUrl }) => onUrl.mock.calls)).toEqual([[[INVITE_URL]], []]);
});

it('reports a URL that arrives while the app runs', async () => {
  const { onUrl } = await observeUrls(createLinkServices().links);
  Linking.addEventListener.mock.lastCall[1]({ url: INVITE_URL });
  expect(onUrl.mock.calls).toEqual([[INVITE_URL]]);
});

it('removes its listener on unsubscribe', async () => {
  const { unsubscribe } = await observeUrls(createLinkServices().links);
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});

it('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createLinkServices().links.shareText('Join me');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Join me' });
});
