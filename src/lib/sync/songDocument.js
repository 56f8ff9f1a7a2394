import { z } from 'zod';
import { trackIdSchema, trackSchema } from '../audio/trackSchema';
import { isSongTextWithinLimit } from '../chart/chartLimits';
import { NO_PAIRING } from '../library/noPairing';
import { chartFieldsSchema, practiceSchema, songSchema } from '../library/songSchema';
import { createSong } from '../library/songs';
import { addConflictSuffix } from './conflicts';

const CHART_FIELD_NAMES = Object.keys(chartFieldsSchema.shape);
// Decoders on iOS and Android report slightly different durations for one file.
const DURATION_TOLERANCE_MS = 500;

const pairingSchema = z.object({
  trackId: trackIdSchema,
  track: trackSchema.pick({ fileName: true, durationMs: true }).nullable(),
  trackOffsetMs: songSchema.shape.trackOffsetMs,
  trackKeyOffset: songSchema.shape.trackKeyOffset,
});

function readPairing(song, tracksById) {
  const { backingTrackId, trackOffsetMs, trackKeyOffset } = song;
  if (backingTrackId === null) return null;
  const track = tracksById.get(backingTrackId);
  return {
    trackId: backingTrackId,
    track: track ? { fileName: track.fileName, durationMs: track.durationMs } : null,
    trackOffsetMs,
    trackKeyOffset,
  };
}

function applyChart(song, { value, updatedAt }, { recordId, createdAt, nowMs }) {
  // Retention in Recently deleted starts when the deletion arrives.
  if (value === null) return song && { ...song, deleted: true, updatedAt: nowMs };
  return {
    ...(song ?? createSong(value, recordId, createdAt)),
    ...value,
    updatedAt,
    deleted: false,
  };
}

// Picking the file on a second device gives the same recording a new track id. Following that id
// would discard the audio on this device, so a track of the same duration stays paired.
function applyPairing(song, pairing, tracksById) {
  if (pairing === null) return { song: { ...song, ...NO_PAIRING } };
  const { trackId, track, trackOffsetMs, trackKeyOffset } = pairing;
  const currentTrack = tracksById.get(song.backingTrackId);
  const isSameRecording =
    track &&
    currentTrack &&
    Math.abs(track.durationMs - currentTrack.durationMs) <= DURATION_TOLERANCE_MS;
  const backingTrackId = isSameRecording ? currentTrack.id : trackId;
  const isNewTrack = track && !tracksById.has(backingTrackId);
  return {
    song: { ...song, backingTrackId, trackOffsetMs, trackKeyOffset },
    track: isNewTrack ? { id: trackId, ...track, localUri: '' } : undefined,
  };
}

/** A song syncs as three parts, so that practising or pairing a track never conflicts with an edit. */
export const songDocument = {
  collectionName: 'songs',
  valueSchemas: {
    content: chartFieldsSchema.refine(({ chordPro }) => isSongTextWithinLimit(chordPro)).nullable(),
    pairing: pairingSchema.nullable(),
    practice: practiceSchema.pick({ loop: true, speed: true }),
  },
  readContent: (song) => Object.fromEntries(CHART_FIELD_NAMES.map((name) => [name, song[name]])),
  getTitle: (content) => content.title,
  markAsConflict: (content) => ({ ...content, title: addConflictSuffix(content.title) }),

  /** Returns `{ value, editedAt }` for each part other than `content` that `song` has. */
  readSettings(song, library) {
    const practice = library.practice.get(song.id);
    const pairing = { value: readPairing(song, library.tracks), editedAt: song.updatedAt };
    if (!practice) return { pairing };
    const { loop, speed, updatedAt } = practice;
    return { pairing, practice: { value: { loop, speed }, editedAt: updatedAt } };
  },

  /** Returns the record to store in each collection so that `library` holds the given parts. */
  applyParts({ content, pairing, practice }, library, context) {
    const storedSong = library.songs.get(context.recordId);
    const editedSong = content ? applyChart(storedSong, content, context) : storedSong;
    if (!editedSong) return {};
    const { song, track } = pairing
      ? applyPairing(editedSong, pairing.value, library.tracks)
      : { song: editedSong };
    return {
      songs: song === storedSong ? undefined : song,
      tracks: track,
      practice: practice && { id: song.id, ...practice.value, updatedAt: practice.updatedAt },
    };
  },
};
