import { act, render } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { createPdfReader, IDLE_TIMEOUT_MS, PAGE_TIMEOUT_MS } from './createPdfReader';

const PAGE_MESSAGE = { type: 'page', page: { runs: [] }, pageCount: 2 };

// Starts readPages in a WebView stand-in that has finished loading.
async function startReading({ bytes = Uint8Array.of(1, 2, 3), signal } = {}) {
  const postMessage = jest.fn();
  const onRender = jest.fn();
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage }));
    onRender(props);
    return null;
  }
  const reader = createPdfReader({ WebView, loadPageHtml: async () => '<html>' });
  const view = render(<reader.Host />);
  const onPage = jest.fn();
  let outcome;
  await act(async () => {
    outcome = Promise.allSettled([reader.readPages(bytes, { onPage, signal })]);
  });
  const emitEvent = (name, event) => act(() => onRender.mock.lastCall[0][name](event));
  emitEvent('onLoad');
  return {
    reader,
    view,
    onPage,
    postMessage,
    emitEvent,
    emitMessage: (message) =>
      emitEvent('onMessage', { nativeEvent: { data: JSON.stringify(message) } }),
    getResult: async () => (await outcome)[0],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('posts a large file in chunks that add up to its bytes', async () => {
  const bytes = Uint8Array.from({ length: 1000000 }, (_, index) => index % 251);
  const { postMessage } = await startReading({ bytes });
  const messages = postMessage.mock.calls.map(([data]) => JSON.parse(data));
  expect(messages.map(({ isLast }) => isLast)).toEqual([false, true]);
  expect(
    Buffer.concat(messages.map(({ base64 }) => Buffer.from(base64, 'base64'))).equals(bytes),
  ).toBe(true);
});

it('resolves after the last page', async () => {
  const { emitMessage, getResult, onPage } = await startReading();
  emitMessage(PAGE_MESSAGE);
  emitMessage(PAGE_MESSAGE);
  expect([(await getResult()).status, onPage.mock.calls.length]).toEqual(['fulfilled', 2]);
});

it('posts a second PDF only after the first has finished', async () => {
  const { emitMessage, postMessage, reader } = await startReading();
  await act(async () => {
    reader.readPages(Uint8Array.of(4), { onPage: jest.fn() });
  });
  expect(postMessage).toHaveBeenCalledTimes(1);
  await act(async () => emitMessage({ ...PAGE_MESSAGE, pageCount: 1 }));
  expect(postMessage).toHaveBeenCalledTimes(2);
});

it('removes the WebView once it is idle', async () => {
  const { emitMessage, view } = await startReading();
  emitMessage({ ...PAGE_MESSAGE, pageCount: 1 });
  act(() => jest.advanceTimersByTime(IDLE_TIMEOUT_MS));
  expect(view.toJSON()).toBeNull();
});

it('rejects with the cause that the page reports', async () => {
  const { emitMessage, getResult } = await startReading();
  emitMessage({ type: 'failure', cause: 'password' });
  expect((await getResult()).reason.code).toBe('pdf-password');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
  'rejects on %s',
  async (eventName) => {
    const { emitEvent, getResult } = await startReading();
    emitEvent(eventName);
    expect((await getResult()).reason.code).toBe('pdf-stopped');
  },
);

it('rejects if no page arrives within the timeout', async () => {
  const { getResult } = await startReading();
  act(() => jest.advanceTimersByTime(PAGE_TIMEOUT_MS));
  expect((await getResult()).reason.code).toBe('pdf-stopped');
});

it('removes the WebView when aborted', async () => {
  const controller = new AbortController();
  const { getResult, view } = await startReading({ signal: controller.signal });
  act(() => controller.abort());
  expect([(await getResult()).status, view.toJSON()]).toEqual(['rejected', null]);
});
