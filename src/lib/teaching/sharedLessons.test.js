import {
  createOwnLessonRecord,
  createTestLesson,
  FIFTH_QUESTION,
} from '../../../tests/support/lessonFixtures';
import { createLessonDocument, TEACHER_ID } from '../../../tests/support/teachingFixtures';
import { COURSE_LESSONS } from '../../constants/curriculum';
import { lessonSchema } from '../learning/lessonSchema';
import { createLessonCatalog, isDocumentOutdated } from './lessonCatalog';
import { findSharingProblem, parseSharedLesson } from './sharedLessons';

const lesson = createTestLesson();
const record = createOwnLessonRecord(lesson);
const lessonDocument = createLessonDocument(lesson);

it('keeps every kind of page and exercise through a document', () => {
  for (const courseLesson of COURSE_LESSONS) {
    const { pages, exercises } = lessonSchema.parse(courseLesson);
    expect(parseSharedLesson(createLessonDocument(courseLesson))).toMatchObject({
      pages,
      exercises,
    });
  }
});

it.each(['[{', '[{}]', 'null'])('returns null for the exercises %s', (exercises) => {
  expect(parseSharedLesson({ ...lessonDocument, exercises })).toBeNull();
});

it('names the part of a lesson that exceeds the limit of the rules', () => {
  const exercises = [{ ...FIFTH_QUESTION, prompt: 'x'.repeat(100_000) }];
  expect(findSharingProblem({ ...lesson, exercises })).toMatch('remove some exercises');
});

it.each([
  ['own', [record]],
  ['deleted', [{ ...record, deleted: true }]],
  ['remote', []],
])('lists a published lesson with source %s', (expectedSource, records) => {
  const ownRecordsById = new Map(records.map((item) => [item.id, item]));
  const catalog = createLessonCatalog({
    uid: TEACHER_ID,
    ownRecordsById,
    documents: [lessonDocument],
  });
  expect(catalog.get(lessonDocument.id).source).toBe(expectedSource);
});

it.each([
  ['a later edit', { title: 'Edited' }, 2, true],
  ['an earlier edit', { title: 'Edited' }, 0, false],
  ['a move in the list', { order: 5 }, 2, false],
])('tells whether %s outdates the document', (_, changes, updatedAt, expected) => {
  expect(
    isDocumentOutdated(lessonDocument, { ...record, lesson: { ...lesson, ...changes }, updatedAt }),
  ).toBe(expected);
});
