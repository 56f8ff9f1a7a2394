import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { buildChart } from '../../src/lib/chart/buildChart';
import { createExercise } from '../../src/lib/learning/exerciseTypes';
import { generateSongQuiz } from '../../src/lib/learning/songQuiz';
import { test as appTest, expect } from '../support/AppPage';
import { FakeGuitar } from '../support/FakeGuitar';
import { LearnPage } from '../support/LearnPage';
import { createOwnLessonRecord, createTestLesson } from '../support/lessonFixtures';
import { createTestSong } from '../support/songFixtures';

const [FIRST_LESSON] = COURSE_LESSONS;
const NOTE_LESSON = createTestLesson({
  exercises: [{ ...createExercise('tapNote'), notes: ['A'], strings: [5] }],
});

const test = appTest.extend({
  learn: async ({ app }, provideFixture) => {
    const learn = new LearnPage(app);
    await learn.setDay();
    await provideFixture(learn);
  },
});

async function startFirstRound(learn) {
  await learn.app.launch();
  await learn.openMap();
  await learn.getLessonRow(1, 'open').click();
  await learn.readPages(FIRST_LESSON);
  return learn.listQuestions(FIRST_LESSON);
}

async function openOwnLessons(learn, lessons = [], options = {}) {
  await learn.app.launch({
    records: { ownLessons: lessons.map(createOwnLessonRecord) },
    ...options,
  });
  await learn.openMap();
  await learn.app.pressControl('My lessons');
}

async function startOwnRound(learn, lesson, options) {
  await openOwnLessons(learn, [lesson], options);
  await learn.app.pressControl(lesson.title);
  await learn.readPages(lesson);
  return learn.listQuestions(lesson);
}

test.describe('course', () => {
  test('acceptance check 7: 80% in lesson 1 opens lesson 2, also after a restart', async ({
    app,
    learn,
  }) => {
    await learn.answerRound(await startFirstRound(learn), 8);
    await expect(app.getAll('score')).toHaveText('80%');
    await app.pressControl('Back to the map');
    await expect(learn.getLessonRow(2, 'open')).toBeVisible();
    await app.restart();
    await learn.openMap();
    await expect(learn.getLessonRow(2, 'open')).toBeVisible();
  });

  test('70% in lesson 1 offers a retry and leaves lesson 2 locked', async ({ app, learn }) => {
    await learn.answerRound(await startFirstRound(learn), 7);
    await expect(app.getAll('score')).toHaveText('70%');
    await app.pressControl('Try again');
    await expect(app.getText('1 of 10')).toBeVisible();
    await app.pressControl('Close');
    await learn.getLessonRow(2, 'locked').click();
    await expect(app.getText(`Score 80% in lesson 1, “${FIRST_LESSON.title}”`)).toBeVisible();
  });

  test('three lessons from a fresh install lead to a first song', async ({ app, learn }) => {
    test.slow();
    await learn.answerRound(await startFirstRound(learn));
    for (const lesson of COURSE_LESSONS.slice(1, 3)) {
      await app.pressControl(`Start lesson ${lesson.order}`);
      await learn.readPages(lesson);
      await learn.answerRound(learn.listQuestions(lesson));
    }
    await app.pressControl('Back to the map');
    await app.pressControl('Your first song: Play along to Amazing Grace');
    await app.expectChartToStartWith(['G', 'G7', 'C']);
  });

  test('leaving mid-round asks first and records no attempt', async ({ app, learn }) => {
    const [question] = await startFirstRound(learn);
    await learn.answerQuestion(question);
    await app.pressControl('Close');
    await app.pressInSheet('Leave round');
    await expect(learn.getLessonRow(1, 'open')).toBeVisible();
    expect(await app.readRecords('lessonProgress')).toMatchObject([{ attempts: 0 }]);
  });
});

test.describe('runner', () => {
  test('a missed question is asked again in the daily review', async ({ app, learn }) => {
    const questions = await startOwnRound(learn, createTestLesson());
    await learn.answerRound(questions, 0);
    await app.pressControl('Close');
    await app.pressControl('Back');
    await app.pressControl('Daily review: 1 question to revisit');
    await learn.answerRound(questions);
    await app.pressControl('Back to the map');
    await expect(app.getText('1-day streak')).toBeVisible();
    await expect(app.getText('Daily review')).toBeHidden();
  });

  test('a result that failed to save counts once when saved again', async ({ app, learn }) => {
    const questions = await startOwnRound(learn, createTestLesson());
    await app.setControls({ storage: 'full' });
    await learn.answerRound(questions);
    await expect(app.getText('This result isn’t saved yet')).toBeVisible();
    await app.setControls({ storage: 'working' });
    await app.pressControl('Save again');
    await app.pressControl('Done');
    await expect(app.getText('Best score 100% · 1 attempt')).toBeVisible();
  });

  test('a second tap does not change a locked answer', async ({ app, learn }) => {
    await startOwnRound(learn, NOTE_LESSON);
    await learn.getPosition({ string: 5, fret: 1 }).click();
    await learn.getPosition({ string: 5, fret: 0 }).click();
    await learn.showNext();
    await expect(app.getAll('score')).toHaveText('0%');
  });

  test('a tap anywhere on a string answers a question on open strings', async ({ app, learn }) => {
    const exercise = { ...createExercise('tapNote'), clue: 'openString', strings: [5] };
    await startOwnRound(learn, createTestLesson({ exercises: [exercise] }));
    await learn.getPosition({ string: 5, fret: 2 }).click();
    await expect(app.getAll('feedback-correct')).toBeVisible();
  });

  test('a question by ear offers a picture', async ({ app, learn }) => {
    const exercise = { ...createExercise('identifyAudio'), clue: 'interval' };
    await startOwnRound(learn, createTestLesson({ exercises: [exercise] }));
    await app.pressControl('Can’t listen? Show it instead');
    await expect(app.getAll('fretboard')).toBeVisible();
  });

  test('a rhythm tapped in time is correct', async ({ app, learn }) => {
    const lesson = createTestLesson({
      exercises: [{ ...createExercise('tapRhythm'), patterns: ['D-DUD---'] }],
    });
    await learn.answerRound(await startOwnRound(learn, lesson));
    await expect(app.getAll('score')).toHaveText('100%');
  });

  test('fret 12 has a 44-point target left of the nut for a left-handed player', async ({
    learn,
  }) => {
    await startOwnRound(learn, NOTE_LESSON, { settings: { isLeftHanded: true } });
    const fret12 = learn.getPosition({ string: 5, fret: 12 });
    await learn.app.pressControl(/^Frets \d+–12$/, 'radio');
    await expect(fret12).toBeInViewport({ ratio: 0.95 });
    const box = await fret12.boundingBox();
    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
    expect(box.x).toBeLessThan((await learn.getPosition({ string: 5, fret: 0 }).boundingBox()).x);
  });

  test('a note played into the microphone answers the question', async ({ app, page, learn }) => {
    const guitar = new FakeGuitar(page);
    await guitar.connect();
    await startOwnRound(learn, NOTE_LESSON);
    await app.pressControl('Answer on my guitar', 'switch');
    // A note that sounds when listening starts is ignored, so the octaves of A alternate.
    const midiNotes = [45, 57];
    await expect(async () => {
      await guitar.playNote(midiNotes.reverse()[0]);
      await expect(app.getAll('feedback-correct')).toBeVisible({ timeout: 2000 });
    }).toPass();
  });

  test('a refused microphone is explained and tapping still works', async ({ app, learn }) => {
    const questions = await startOwnRound(learn, NOTE_LESSON, {
      controls: { microphone: 'refused' },
    });
    await app.pressControl('Answer on my guitar', 'switch');
    await expect(app.getText('isn’t allowed to use the microphone')).toBeVisible();
    await learn.answerRound(questions);
    await expect(app.getAll('score')).toHaveText('100%');
  });
});

test.describe('builder', () => {
  test('a lesson is built on the Free plan and then taken', async ({ app, learn }) => {
    await openOwnLessons(learn);
    await app.pressControl('New lesson');
    await app.fillField('Lesson title', 'Power chords');
    await app.pressControl('Pages', 'radio');
    await app.fillField('Page heading', 'Root and fifth');
    await app.fillField('Page text', 'Two notes are enough.');
    await app.pressControl('Fretboard diagram', 'switch');
    await learn.getPosition({ string: 6, fret: 5 }).click();
    await app.pressControl('Exercises', 'radio');
    await app.pressControl('Add exercise');
    await app.pressInSheet('Choose the answer');
    await app.fillField('Question', 'What is the fifth of A?');
    await app.fillField('Wrong answer 1', 'D');
    await app.pressControl('Save lesson');
    await app.pressInSheet('Add the right answer');
    await app.fillField('Right answer', 'E');
    await app.pressControl('Save lesson');

    await app.pressControl('Power chords');
    await expect(app.getControl('String 6, fret 5, A')).toBeVisible();
    await app.pressControl('Start the questions');
    await learn.pressOption('E');
    await learn.showNext();
    await expect(app.getAll('score')).toHaveText('100%');
    expect(await app.readRecords('lessonDrafts')).toEqual([]);
  });

  test('a preview records no progress', async ({ app, learn }) => {
    const lesson = createTestLesson();
    await openOwnLessons(learn, [lesson]);
    await app.pressControl('Options for Power chords');
    await app.pressInSheet('Preview');
    await learn.readPages(lesson);
    await learn.answerRound(learn.listQuestions(lesson));
    await expect(app.getText('This was a preview')).toBeVisible();
    expect(await app.readRecords('lessonProgress')).toEqual([]);
  });

  test('a draft survives a restart', async ({ app, learn }) => {
    await openOwnLessons(learn);
    await app.pressControl('New lesson');
    await app.fillField('Lesson title', 'Half done');
    await expect(app.getText('Draft kept')).toBeVisible();
    await app.restart();
    await learn.openMap();
    await app.pressControl('My lessons');
    await app.pressControl('Draft: Half done');
    await expect(app.getControl('Lesson title', 'textbox')).toHaveValue('Half done');
  });

  test('moved, duplicated and restored pages are saved in order', async ({ app, learn }) => {
    const pages = ['One', 'Two'].map((title) => ({ title, text: `Text ${title}`, figure: null }));
    await openOwnLessons(learn, [createTestLesson({ pages })]);
    await app.pressControl('Options for Power chords');
    await app.pressInSheet('Edit');
    await app.pressControl('Pages', 'radio');
    await app.pressControl('Move Page 1 down');
    await app.pressControl('Duplicate Page 2');
    await app.fillField('Page heading', 'Three');
    await app.pressControl('Remove Page 3');
    await app.pressControl('Undo');
    await app.pressControl('Save lesson');
    await expect(app.getText('3 pages')).toBeVisible();
    const [{ lesson }] = await app.readRecords('ownLessons');
    expect(lesson.pages.map(({ title, text }) => [title, text])).toEqual([
      ['Two', 'Text Two'],
      ['One', 'Text One'],
      ['Three', 'Text One'],
    ]);
  });

  test('a deleted lesson comes back with Undo', async ({ app, learn }) => {
    await openOwnLessons(learn, [createTestLesson()]);
    await app.pressControl('Options for Power chords');
    await app.pressInSheet('Delete');
    await expect(app.getText('Build your own lesson')).toBeVisible();
    await app.pressControl('Undo');
    await expect(app.getAll('own-lesson')).toHaveCount(1);
  });
});

test.describe('beyond the course', () => {
  async function startSongQuiz(app, song) {
    await app.launch({ songs: [song] });
    await app.pressControl(song.title);
    await app.pressControl('Song options');
    await app.pressInSheet('Quiz me on this song');
  }

  test('a song quiz counts for the streak', async ({ app, learn }) => {
    const song = createTestSong({ chordPro: '[C]One [Am]two [F]three [G]four' });
    await startSongQuiz(app, song);
    await learn.answerRound(generateSongQuiz(buildChart(song), learn.getSeed()));
    await expect(app.page.getByLabel('Day streak: 1')).toBeVisible();
  });

  test('a song without chords has no quiz', async ({ app }) => {
    await startSongQuiz(app, createTestSong({ chordPro: 'Only words here' }));
    await expect(app.getText('No chords to ask about')).toBeVisible();
  });

  test('the reference spells C minor with E♭', async ({ app, learn }) => {
    await app.launch();
    await learn.openMap();
    await app.pressControl('Reference');
    await app.pressControl('Chord Major');
    await app.pressControl('Minor', 'radio');
    await app.pressInSheet('Done');
    await expect(app.getAll('reference-note')).toHaveText(['C1', 'E♭♭3', 'G5']);
  });
});
