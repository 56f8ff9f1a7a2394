import { COURSE_LESSONS } from '../../../src/constants/curriculum';

export const STUDENT_ID = '11111111-1111-4111-8111-111111111111';
export const [BUILT_IN_LESSON_ID, SECOND_LESSON_ID] = COURSE_LESSONS.map(({ id }) => id);

/** Names that `isName` in firestore.rules denies at any maximum length. */
export const MALFORMED_NAMES = [
  '',
  ' ',
  ' Leo',
  'Leo\nSam',
  'Leo\u0000',
  'Leo\u202Eoel',
  7,
  ['Leo'],
];

export const createStudent = (overrides) => ({
  teacherId: 'ann',
  teacherName: 'Ann',
  displayName: 'Bob',
  status: 'joined',
  userId: 'bob',
  inviteCode: null,
  ...overrides,
});

export const createLesson = (overrides) => ({
  authorId: 'ann',
  title: 'Barre chords',
  summary: '',
  task: '',
  pages: '[{"title":"The F shape"}]',
  exercises: '[{"type":"choice"}]',
  passScore: 80,
  updatedAt: 1000,
  ...overrides,
});

export const createProfile = (handle) => ({
  handle,
  displayName: handle,
  bio: '',
  points: 0,
  followers: 0,
});
