import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createGigData, createGigSong } from '../../../tests/support/gigFixtures';
import { layOutChart, pressControl, renderApp } from '../../../tests/support/renderApp';
import { createMemoryMediaStore } from '../../../tests/support/services/createMemoryMediaStore';

const TRACK = {
  id: 'track',
  fileName: 'band.mp3',
  localUri: 'tracks/track.mp3',
  durationMs: 96000,
};

async function startGig(options) {
  const services = await renderApp(options);
  await pressControl('Stage', 'tab');
  await pressControl('Start gig');
  await layOutChart();
  return services;
}

function startGigWithTrack(settings) {
  const data = createGigData({
    songs: [createGigSong('Opener', { backingTrackId: TRACK.id })],
    entries: [{ songId: 'Opener', keyOverride: 2 }],
    settings,
  });
  const mediaStore = {
    ...createMemoryMediaStore(),
    listIds: async () => [TRACK.id],
    get: async () => ({ uri: TRACK.localUri }),
  };
  return startGig({
    ...data,
    records: { ...data.records, tracks: [TRACK] },
    services: { mediaStore },
  });
}

it('keeps the screen awake until the exit is confirmed', async () => {
  const { screenLock } = await startGig(createGigData());
  const releaseLock = screenLock.keepAwake.mock.results[0].value;
  await pressControl('Leave gig mode');
  expect(releaseLock).not.toHaveBeenCalled();
  await pressControl('Leave');
  await waitFor(() => expect(releaseLock).toHaveBeenCalled());
});

it('asks before the back button leaves', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startGig(createGigData());
  const [, handleBackPress] = addListener.mock.calls[0];
  act(() => {
    handleBackPress();
  });
  expect(await screen.findByText('Leave gig mode?')).toBeOnTheScreen();
});

it('plays the track in the key of the entry when a pedal starts the song', async () => {
  const { pedals, trackPlayers } = await startGigWithTrack();
  act(() => pedals.pressKey('Space'));
  await waitFor(() => expect(trackPlayers.sources).toMatchObject([{ semitones: 2 }]));
});

it('loads no track if tracks are turned off', async () => {
  const { trackPlayers } = await startGigWithTrack({ playsStageTracks: false });
  await pressControl('Play');
  await screen.findByLabelText('Pause');
  expect(trackPlayers.buffered.loadTrack).not.toHaveBeenCalled();
});

it('restarts the track at the nudged tempo', async () => {
  const { trackPlayers } = await startGigWithTrack({ startsSongsAutomatically: true });
  await pressControl('Faster');
  await waitFor(() => expect(trackPlayers.sources.at(-1).rate).toBeCloseTo(22 / 20, 1));
});

it('hides a toast of the app', async () => {
  await renderApp(createGigData());
  await pressControl('Options for Opener');
  await pressControl('Duplicate');
  await screen.findByText('Added “Opener (copy)”');
  await pressControl('Stage', 'tab');
  await pressControl('Start gig');
  await screen.findByTestId('gig-title');
  expect(screen.queryByText('Added “Opener (copy)”')).toBeNull();
});
