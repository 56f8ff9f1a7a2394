import { processInBatches } from './processInBatches';

function startProcessing() {
  const processedItems = [];
  const onComplete = jest.fn();
  const cancelProcessing = processInBatches(['a', 'b', 'c'], {
    batchSize: 2,
    processItem: (item) => processedItems.push(item),
    onComplete,
  });
  return { processedItems, onComplete, cancelProcessing };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('processes batchSize items in one task', () => {
  const { processedItems } = startProcessing();
  jest.runOnlyPendingTimers();
  expect(processedItems).toEqual(['a', 'b']);
});

it('calls onComplete once, with every item processed', () => {
  const { processedItems, onComplete } = startProcessing();
  jest.runAllTimers();
  expect(processedItems).toEqual(['a', 'b', 'c']);
  expect(onComplete).toHaveBeenCalledTimes(1);
});

it('processes no further batch after it is cancelled', () => {
  const { processedItems, cancelProcessing } = startProcessing();
  jest.runOnlyPendingTimers();
  cancelProcessing();
  jest.runAllTimers();
  expect(processedItems).toEqual(['a', 'b']);
});
