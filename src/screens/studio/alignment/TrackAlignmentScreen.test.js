import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../tests/support/renderApp';
import { createMemoryFile } from '../../../../tests/support/createMemoryFile';
import { createSampleSongs } from '../../../../tests/support/songFixtures';

it('attaches a picked track and saves its nudged offset', async () => {
  const filePicker = { pickFiles: async () => [createMemoryFile('take.mp3', Buffer.from('ID3'))] };
  await renderApp({ songs: createSampleSongs(), services: { filePicker } });
  for (const name of [
    'Amazing Grace',
    'Sound',
    'Add a backing track',
    '100 ms later',
    'Save alignment',
    'Sound',
  ])
    await pressControl(name);
  expect(await screen.findByText('0:02 · Bar 1 at 100 ms')).toBeOnTheScreen();
});
