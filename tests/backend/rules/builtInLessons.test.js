import { readFileSync } from 'node:fs';
import { BUILT_IN_PASS_SCORE, isBuiltInLesson } from '../../../functions/shared/builtInLessons';
import { COURSE_LESSONS } from '../../../src/constants/curriculum';

const COURSE_IDS = COURSE_LESSONS.map(({ id }) => id);
const CANDIDATE_IDS = [
  ...Array.from(
    { length: 1000 },
    (value, index) => COURSE_IDS[0].slice(0, -3) + String(index).padStart(3, '0'),
  ),
  `ann_${COURSE_IDS[0]}`,
  `${COURSE_IDS[0]}0`,
];

it('matches exactly the ids of the course in the functions', () => {
  expect(CANDIDATE_IDS.filter(isBuiltInLesson)).toEqual(COURSE_IDS);
});

it('matches exactly the ids of the course in the rules', () => {
  const [, source] = /lessonId\.matches\('(.+)'\)/.exec(readFileSync('firestore.rules', 'utf8'));
  const pattern = new RegExp(`^(?:${source})$`);
  expect(CANDIDATE_IDS.filter((id) => pattern.test(id))).toEqual(COURSE_IDS);
});

it('has the pass score of every lesson of the course', () => {
  expect(new Set(COURSE_LESSONS.map(({ passScore }) => passScore))).toEqual(
    new Set([BUILT_IN_PASS_SCORE]),
  );
});
