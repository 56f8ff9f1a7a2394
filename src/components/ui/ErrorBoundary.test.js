import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../tests/support/renderApp';
import { createTestSong } from '../../../tests/support/songFixtures';

it('recovers from a screen that throws while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ songs: [createTestSong({ title: 'Past the limit', chordPro: '[G]La x99' })] });
  await pressControl('Past the limit');
  await screen.findByText('Something went wrong');
  await pressControl('Try again');
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
