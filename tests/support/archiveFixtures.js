import { createOwnLessonRecord, createTestLesson } from './lessonFixtures';
import { createTestSetlist } from './setlistFixtures';
import { createTestSong } from './songFixtures';

const UPDATED_AT_MS = Date.UTC(2027, 0, 2);

export const TRACK = {
  id: 'track-1',
  fileName: 'Grace (live).MP3',
  localUri: 'tracks/track-1/audio.mp3',
  durationMs: 2000,
  driveFileId: null,
  detectedBpm: 84,
};

/** Returns `length` bytes whose pattern does not repeat at a chunk boundary. */
export const createAudioBytes = (length) => new Uint8Array(length).map((_, index) => index % 251);

/** Stored data (see createStoredEntries) with at least one record for every section of an export. */
export const FULL_LIBRARY = {
  songs: [
    createTestSong({
      id: 'grace',
      title: 'Amazing Grâce 🎸',
      artist: 'John Newton',
      chordPro: '# remark\n{x_bars: 3}\nA[G]mazing [C]grace\n\n',
      originalKey: 'G',
      bpm: 84.25,
      timeSig: '3/4',
      capo: 2,
      writtenCapo: 1,
      transpose: -3,
      backingTrackId: TRACK.id,
      trackOffsetMs: 1250,
      trackKeyOffset: 1,
    }),
    createTestSong({ id: 'home-1', title: 'Home' }),
    createTestSong({ id: 'home-2', title: 'Home', chordPro: '[Am]Another home' }),
    createTestSong({ id: 'path', title: '../a' }),
    createTestSong({ id: 'shenandoah', title: 'Shenandoah' }),
  ],
  records: {
    tracks: [TRACK],
    practice: [
      { id: 'grace', loop: { startBar: 1, endBar: 2 }, speed: 0.8, updatedAt: UPDATED_AT_MS },
    ],
    setlists: [
      createTestSetlist({
        entries: [
          'home-2',
          { songId: 'grace', keyOverride: 2, capoOverride: 0, notes: 'Slow intro' },
        ],
      }),
    ],
    lessonProgress: [
      {
        id: 'lesson-1',
        bestScore: 90,
        attempts: 2,
        completedAt: UPDATED_AT_MS,
        pageIndex: 0,
        updatedAt: UPDATED_AT_MS,
      },
    ],
    practiceDays: [{ id: '2027-01-02' }],
    reviewItems: [
      {
        id: 'question-1',
        lessonId: 'Power chords',
        seed: 7,
        questionIndex: 0,
        correctCount: 1,
        dueDayId: '2027-01-03',
        updatedAt: UPDATED_AT_MS,
      },
    ],
    ownLessons: [createOwnLessonRecord(createTestLesson())],
  },
};
