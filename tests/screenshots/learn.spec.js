import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { createExercise } from '../../src/lib/learning/exerciseTypes';
import { defineScreenshots } from '../support/defineScreenshots';
import { LearnPage } from '../support/LearnPage';
import {
  createCourseProgress,
  createOwnLessonRecord,
  createTestLesson,
} from '../support/lessonFixtures';

const PRACTICE_DAYS = [
  '2026-12-29',
  '2027-01-04',
  '2027-01-05',
  '2027-01-11',
  '2027-01-12',
  '2027-01-13',
];
const QUESTION_TYPES = [
  'tapNote',
  'nameChord',
  'buildChord',
  'buildScale',
  'identifyAudio',
  'tapRhythm',
  'countBars',
];

async function openMap({ app, launch }, records, options) {
  const learn = new LearnPage(app);
  await learn.setDay();
  await launch({ records, ...options });
  await learn.openMap();
  return learn;
}

defineScreenshots('map, progress and reference', async (scenario) => {
  const { app, capture } = scenario;
  const reviewItem = {
    id: 'missed',
    lessonId: COURSE_LESSONS[0].id,
    seed: 1,
    questionIndex: 0,
    correctCount: 0,
    dueDayId: '2027-01-14',
    updatedAt: 1,
  };
  const learn = await openMap(scenario, {
    lessonProgress: createCourseProgress(2),
    practiceDays: PRACTICE_DAYS.map((id) => ({ id })),
    reviewItems: [reviewItem],
  });
  await capture('learn-map');
  await app.pressControl('Progress');
  await capture('learn-progress');
  await app.pressControl('Back');
  await app.pressControl('Reference');
  await capture('learn-reference-chord');
  await app.pressControl('Scales', 'radio');
  await app.pressControl('Degrees', 'radio');
  await capture('learn-reference-scale');
  await app.pressControl('Back');
  await learn.getLessonRow(4, 'locked').click();
  await capture('learn-locked');
});

defineScreenshots('lesson and results', async (scenario) => {
  const { app, capture } = scenario;
  const [lesson] = COURSE_LESSONS;
  const learn = await openMap(scenario);
  await capture('learn-map-new');
  await app.pressControl('Start lesson');
  await learn.readPages(lesson, (pageIndex) => capture(`learn-page-${pageIndex + 1}`));
  await learn.answerRound(learn.listQuestions(lesson), 7);
  await capture('learn-result-failed');
  await app.pressControl('Worth another look: 3 missed questions');
  await capture('learn-result-missed');
  await app.pressInSheet('Close');
  await app.pressControl('Try again');
  await learn.answerRound(learn.listQuestions(lesson), 9);
  await capture('learn-result-passed');
});

defineScreenshots('question types', async (scenario) => {
  const { app, capture } = scenario;
  const lessons = QUESTION_TYPES.map((type) =>
    createTestLesson({ title: type, exercises: [createExercise(type)] }),
  );
  const learn = await openMap(
    scenario,
    { ownLessons: lessons.map(createOwnLessonRecord) },
    { controls: { microphone: 'refused' }, settings: { answersByMicrophone: true } },
  );
  await app.pressControl('My lessons');
  for (const lesson of lessons) {
    await app.pressControl(lesson.title);
    await learn.readPages(lesson);
    await capture(`learn-${lesson.title}`);
    await learn.answerQuestion(learn.listQuestions(lesson)[0], false);
    await capture(`learn-${lesson.title}-wrong`);
    await app.pressControl('Close');
    await app.pressInSheet('Leave round');
  }
});

defineScreenshots('builder', async (scenario) => {
  const { app, capture } = scenario;
  const learn = await openMap(scenario);
  await app.pressControl('My lessons');
  await capture('learn-own-empty');
  await app.pressControl('New lesson');
  await app.fillField('Lesson title', 'Power chords');
  await capture('learn-builder-details');
  await app.pressControl('Pages', 'radio');
  await app.fillField('Page heading', 'Root and fifth');
  await app.pressControl('Fretboard diagram', 'switch');
  await learn.getPosition({ string: 6, fret: 3 }).click();
  await learn.getPosition({ string: 5, fret: 5 }).click();
  await capture('learn-builder-page');
  await app.pressControl('Exercises', 'radio');
  await app.pressControl('Add exercise');
  await capture('learn-builder-types');
  await app.pressInSheet('Find the note');
  await capture('learn-builder-drill');
  await app.pressControl('Add exercise');
  await app.pressInSheet('Choose the answer');
  await app.pressControl('Save lesson');
  await capture('learn-builder-missing');
  await app.pressInSheet('Add the right answer');
  await capture('learn-builder-errors');
});

defineScreenshots('own lessons', async (scenario) => {
  const { app, capture } = scenario;
  const lessons = [
    'Power chords',
    'Every chord in the songs for Saturday’s set at the Fox and Hounds',
  ].map((title, order) => createTestLesson({ title, order }));
  const draft = {
    id: 'Barre chords',
    lesson: createTestLesson({ title: 'Barre chords' }),
    updatedAt: 1,
  };
  await openMap(scenario, {
    ownLessons: lessons.map(createOwnLessonRecord),
    lessonDrafts: [draft],
  });
  await app.pressControl('My lessons');
  await capture('learn-own-list');
});
