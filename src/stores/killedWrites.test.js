import { FULL_LIBRARY, TRACK } from '../../tests/support/archiveFixtures';
import { exportZip, restoreZip } from '../../tests/support/archiveHelpers';
import { createWav } from '../../tests/support/audioFixtures';
import { createMemoryFile } from '../../tests/support/createMemoryFile';
import { simulateKills } from '../../tests/support/kills/simulateKills';
import { createTestLesson } from '../../tests/support/lessonFixtures';
import { loadTestStores } from '../../tests/support/loadTestStores';
import { createTestSong } from '../../tests/support/songFixtures';
import { createSyncDevice } from '../../tests/support/sync/createSyncDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
// iOS stores a record of over 1,024 characters in a file of its own.
const createLongText = (word) => `[G]${word} `.repeat(150).trim();
const createSong = (id, chordPro = createLongText(id)) =>
  createTestSong({ id, title: id, chordPro });
const createLongLesson = (title) =>
  createTestLesson({ title, pages: [{ title, text: createLongText(title), figure: null }] });
const AUDIO_FILE = createMemoryFile('take.wav', new Uint8Array(createWav(0.01, () => 0)));

const addSongs = (app) =>
  app.getState('songs').importRecords([createSong('grace'), createSong('short', '[C]Hi')]);
const saveSong = (songId, chordPro) => (app) =>
  app.getState('songs').updateSong(songId, { chordPro });
const attachTrack = (app) => app.getState('tracks').attachTrack('grace', AUDIO_FILE);
const deleteSong = (app) => app.getState('songs').deleteSong('grace');
const syncNow = (app) => app.getState('sync').syncNow();

async function addSongWithTrack(app) {
  await addSongs(app);
  await attachTrack(app);
}

async function addDeletedSong(app) {
  await addSongWithTrack(app);
  await deleteSong(app);
}

async function addLongSetlist(app) {
  const { id } = await app.getState('setlists').createSetlist('Friday');
  await app.getState('setlists').appendSongs(id, Array(15).fill('grace'));
  return id;
}

async function addLessons(app) {
  for (const title of ['First', 'Second'])
    await app.getState('ownLessons').saveLesson(createLongLesson(title));
}

// The export holds a newer version of "grace", which replaces the stored one.
async function prepareRestore(app) {
  await addSongs(app);
  const songs = FULL_LIBRARY.songs.map((song) => ({
    ...song,
    chordPro: createLongText('exported'),
    updatedAt: app.clock.nowMs + 1,
  }));
  const source = await loadTestStores({ ...FULL_LIBRARY, songs });
  await source.services.mediaStore.put(AUDIO_FILE, { id: TRACK.id, extension: 'wav' });
  return exportZip(source);
}

async function connectDrive(app) {
  await addSongs(app);
  await app.getState('sync').connectDrive('dropbox');
  await syncNow(app);
}

async function addUnsyncedDeletion(app) {
  await connectDrive(app);
  await deleteSong(app);
}

// The tablet's edit is the newer one, so the sync replaces the stored song and adds a copy of it.
async function prepareConflict(app) {
  await connectDrive(app);
  const tablet = createSyncDevice({
    name: 'tablet',
    drives: { dropbox: app.drive },
    getTimestampMs: () => app.clock.nowMs + DAY_MS,
  });
  await tablet.launchApp();
  await tablet.connectDrive();
  await tablet.editSong('grace', { chordPro: createLongText('tablet') });
  await tablet.syncNow();
  await saveSong('grace', createLongText('phone'))(app);
}

async function prepareResolution(app) {
  await prepareConflict(app);
  await syncNow(app);
  return app.getState('sync').conflicts[0].id;
}

/** `stateCount` is the number of different states that a restart may show: by default, before and after. */
const WRITES = [
  { name: 'a song save', prepare: addSongs, write: saveSong('grace', createLongText('new')) },
  { name: 'a save that shortens a song', prepare: addSongs, write: saveSong('grace', '[D]Cut') },
  {
    name: 'a save that lengthens a song',
    prepare: addSongs,
    write: saveSong('short', createLongText('new')),
  },
  {
    name: 'a batch import',
    prepare: addSongs,
    write: (app) =>
      app.getState('songs').addSongs([createSong('a'), createSong('b', '[C]'), createSong('c')]),
  },
  { name: 'a deletion', prepare: addSongWithTrack, write: deleteSong },
  {
    name: 'an erasure',
    prepare: addDeletedSong,
    write: (app) => app.getState('songs').eraseSongs(['grace']),
  },
  {
    name: 'an erasure whose deletion has not synced',
    prepare: addUnsyncedDeletion,
    write: (app) => app.getState('songs').eraseSongs(['grace']),
    isOnline: true,
  },
  {
    name: 'a purge',
    prepare: addDeletedSong,
    write(app) {
      app.clock.nowMs += 31 * DAY_MS;
      return app.getState('startup').loadApp();
    },
  },
  {
    name: 'a setlist edit',
    prepare: addLongSetlist,
    write: (app, id) => app.getState('setlists').appendSongs(id, ['short']),
  },
  { name: 'a track attachment', prepare: addSongs, write: attachTrack },
  { name: 'a track replacement', prepare: addSongWithTrack, write: attachTrack },
  {
    name: 'a track removal',
    prepare: addSongWithTrack,
    write: (app) => app.getState('tracks').removeTrack('grace'),
  },
  { name: 'a restore', prepare: prepareRestore, write: restoreZip },
  {
    name: 'a lesson attempt',
    prepare: addLessons,
    write: (app) =>
      app.getState('lessonProgress').recordAttempt('First', { score: 90, hasPassed: true }),
  },
  {
    name: 'a lesson save',
    prepare: addLessons,
    write: (app) => app.getState('ownLessons').saveLesson(createTestLesson({ title: 'First' })),
  },
  {
    name: 'a lesson move',
    prepare: addLessons,
    write: (app) => app.getState('ownLessons').moveLesson(0, 1),
  },
  { name: 'a sync with a conflict', prepare: prepareConflict, write: syncNow },
  {
    name: 'a sync that the restart completes',
    prepare: prepareConflict,
    write: syncNow,
    isOnline: true,
    stateCount: 1,
  },
  {
    name: 'a conflict resolution',
    prepare: prepareResolution,
    write: (app, id) => app.getState('sync').resolveConflict(id, 'copy'),
  },
  { name: 'an export', prepare: addSongWithTrack, write: (app) => exportZip(app), stateCount: 1 },
];

describe.each(['ios', 'android'])('a kill at any step on %s', (platform) => {
  it.each(WRITES)('leaves all or none of $name', async ({ stateCount = 2, ...scenario }) => {
    const outcomes = await simulateKills(scenario, platform);
    const changedOutcomes = outcomes.filter(
      (outcome, index) => JSON.stringify(outcome) !== JSON.stringify(outcomes[index - 1]),
    );
    expect(outcomes.length).toBeGreaterThan(1);
    expect(changedOutcomes).toMatchObject(
      Array(stateCount).fill({ status: 'ready', damagedRecords: [] }),
    );
  });
});
