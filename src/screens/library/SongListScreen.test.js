import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../tests/support/renderApp';
import { createSampleSongs } from '../../../tests/support/songFixtures';

const getTitles = () =>
  screen.queryAllByTestId('song-title').map((title) => title.props.children.join(''));

it('shows the empty state on a fresh install', async () => {
  await renderApp();
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
});

it('filters the songs by the search query', async () => {
  await renderApp({ songs: createSampleSongs() });
  fireEvent.changeText(screen.getByLabelText('Search songs'), 'parsley');
  expect(getTitles()).toEqual(['Scarborough Fair']);
});

it('restores a deleted song with Undo', async () => {
  await renderApp({ songs: createSampleSongs() });
  await pressControl('Options for Amazing Grace');
  await pressControl('Delete');
  await pressControl('Undo');
  await waitFor(() => expect(getTitles()).toContain('Amazing Grace'));
});
