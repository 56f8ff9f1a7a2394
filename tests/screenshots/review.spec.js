import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { regenerateQuestion } from '../../src/lib/learning/progress/reviewQueue';
import { defineScreenshots } from '../support/defineScreenshots';
import { LearnPage } from '../support/LearnPage';
import { createCourseProgress } from '../support/lessonFixtures';

const [FIRST_LESSON] = COURSE_LESSONS;
const REVIEW_ITEM = {
  id: 'missed',
  lessonId: FIRST_LESSON.id,
  seed: 1,
  questionIndex: 0,
  correctCount: 0,
  dueDayId: '2027-01-14',
  updatedAt: 1,
};

defineScreenshots('review, first song and song quiz', async ({ app, launch, capture }) => {
  const learn = new LearnPage(app);
  await learn.setDay();
  await launch({
    records: { lessonProgress: createCourseProgress(3), reviewItems: [REVIEW_ITEM] },
  });
  await learn.openMap();
  await capture('learn-map-first-song');
  await app.pressControl('Daily review: 1 question to revisit');
  await capture('learn-review');
  await learn.answerRound([regenerateQuestion(REVIEW_ITEM, FIRST_LESSON)]);
  await capture('learn-review-result');
  await app.pressControl('Back to the map');
  await app.pressControl(/^Your first song/);
  await app.pressControl('Song options');
  await app.pressInSheet('Quiz me on this song');
  await capture('learn-song-quiz');
});
