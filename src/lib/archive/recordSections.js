import { trackSchema } from '../audio/trackSchema';
import { lessonProgressSchema } from '../learning/progress/lessonProgress';
import { ownLessonSchema } from '../learning/progress/ownLessons';
import { practiceDaySchema } from '../learning/progress/practiceDays';
import { reviewItemSchema } from '../learning/progress/reviewQueue';
import { practiceSchema } from '../library/songSchema';

/**
 * The sections of the manifest's `records`. `name` is also the name of the store, which has
 * `exportRecords` and `importRecords`. With `getSongReference`, a record travels only with a song
 * for which that function returns its id; the other sections are the user's learning records.
 */
export const RECORD_SECTIONS = [
  { name: 'tracks', schema: trackSchema, getSongReference: (song) => song.backingTrackId },
  { name: 'practice', schema: practiceSchema, getSongReference: (song) => song.id },
  { name: 'lessonProgress', schema: lessonProgressSchema },
  { name: 'practiceDays', schema: practiceDaySchema },
  { name: 'review', schema: reviewItemSchema },
  { name: 'ownLessons', schema: ownLessonSchema },
];

export const LEARNING_SECTIONS = RECORD_SECTIONS.filter(
  ({ getSongReference }) => !getSongReference,
);

/** Returns an object with `getValue(section)` under the name of each section. */
export const mapSections = (getValue) =>
  Object.fromEntries(RECORD_SECTIONS.map((section) => [section.name, getValue(section)]));

/** Returns `records` by section name, without those that belong to a song outside `songs`. */
export function selectRecords(records, songs, { includesLearning }) {
  return mapSections(({ name, getSongReference }) => {
    if (!getSongReference) return includesLearning ? records[name] : [];
    const referencedIds = new Set(songs.map(getSongReference));
    return records[name].filter(({ id }) => referencedIds.has(id));
  });
}
