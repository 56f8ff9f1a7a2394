import { COURSE_LESSONS } from '../../constants/curriculum';
import { listOwnLessons } from '../learning/progress/ownLessons';
import { createLessonFields, getSharedLessonId } from './sharedLessons';

/**
 * Returns every lesson that the teacher `uid` can assign or has assigned, by the id that assignments
 * use. An entry is `{ id, title, source, lesson, document }`. `source` is "course", "own", "remote"
 * (published from another device) or "deleted". `lesson` is null for the last two, and `document` is
 * null unless the lesson is published.
 */
export function createLessonCatalog({ uid, ownRecordsById, documents }) {
  const entriesById = new Map();
  function addEntry(id, source, lesson, document = null) {
    entriesById.set(id, { id, title: (lesson ?? document).title, source, lesson, document });
  }

  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const lesson of listOwnLessons(ownRecordsById)) {
    const id = getSharedLessonId(uid, lesson.id);
    addEntry(id, 'own', lesson, documentsById.get(id));
  }
  for (const document of documents.filter(({ id }) => !entriesById.has(id)))
    addEntry(
      document.id,
      ownRecordsById.has(getOwnLessonId(document)) ? 'deleted' : 'remote',
      null,
      document,
    );
  for (const lesson of COURSE_LESSONS) addEntry(lesson.id, 'course', lesson);
  return entriesById;
}

/** Returns the id that the published `document` has among its author's own lessons. */
export const getOwnLessonId = ({ id, authorId }) =>
  id.slice(getSharedLessonId(authorId, '').length);

export const getLessonTitle = (catalog, lessonId) =>
  catalog.get(lessonId)?.title ?? 'Deleted lesson';

/** Whether the own lesson `record` was edited after `document` was published from it. */
export function isDocumentOutdated(document, record) {
  if (record.deleted || record.updatedAt <= document.updatedAt) return false;
  return Object.entries(createLessonFields(record.lesson)).some(
    ([name, value]) => document[name] !== value,
  );
}

export const getLessonSummary = ({ lesson, document }) => (lesson ?? document).summary;

export const isAssignable = (entry) => entry !== undefined && entry.source !== 'deleted';
