import { COURSE_LESSONS } from '../../src/constants/curriculum';
import { STRING_NUMBERS } from '../../src/lib/learning/fretboard';
import { listLessonPages } from '../../src/lib/learning/progress/describeProgress';
import { getRoundSeed } from '../../src/lib/learning/progress/roundResult';
import { generateRound } from '../../src/lib/learning/rounds';

const FIXED_TIME = new Date(2027, 0, 14, 12);
const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Takes lessons as a learner would. The app seeds a round from the time, which `setDay` fixes. */
export class LearnPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  /** Fixes the wall clock at noon, `dayOffset` days after 14 January 2027. Timers keep running. */
  setDay(dayOffset = 0) {
    this.timeMs = FIXED_TIME.getTime() + dayOffset * MS_PER_DAY;
    return this.page.clock.setFixedTime(this.timeMs);
  }

  getSeed() {
    return getRoundSeed(this.timeMs);
  }

  listQuestions(lesson) {
    return generateRound(lesson, this.getSeed());
  }

  openMap() {
    return this.app.pressControl('Learn', 'tab');
  }

  getLessonRow(number, state) {
    return this.app.getControl(`Lesson ${number}, ${COURSE_LESSONS[number - 1].title}, ${state}`);
  }

  /** Goes from the first page of `lesson` to its first question, awaiting `onPage(index)` on each page. */
  async readPages(lesson, onPage) {
    const pageCount = listLessonPages(lesson).length;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      await onPage?.(pageIndex);
      await this.app.pressControl(
        pageIndex === pageCount - 1 ? 'Start the questions' : 'Next page',
      );
    }
  }

  /** Answers all `questions`, the first `correctCount` of them correctly, and opens the result. */
  async answerRound(questions, correctCount = questions.length) {
    for (const [index, question] of questions.entries()) {
      await this.answerQuestion(question, index < correctCount);
      await this.showNext();
    }
  }

  showNext() {
    return this.app.pressControl(/^(Next question|See result)$/);
  }

  async answerQuestion({ input }, isCorrect = true) {
    const answerers = {
      choice: this.chooseOption,
      multiSelect: this.selectOptions,
      sequence: this.orderOptions,
      fretboard: this.tapAnswerPosition,
      rhythm: this.tapRhythm,
    };
    await answerers[input.kind].call(this, input, isCorrect);
    await this.app.getAll(isCorrect ? 'feedback-correct' : 'feedback-wrong').waitFor();
  }

  pressOption(label) {
    return this.app
      .getAll('option')
      .and(this.page.getByLabel(label, { exact: true }))
      .click();
  }

  chooseOption({ options, correctId }, isCorrect) {
    return this.pressOption(options.find(({ id }) => (id === correctId) === isCorrect).label);
  }

  async selectOptions({ options, correctIds }, isCorrect) {
    const wrongId = options.find(({ id }) => !correctIds.includes(id)).id;
    for (const id of isCorrect ? correctIds : [wrongId, ...correctIds.slice(1)])
      await this.pressOption(id);
    await this.app.pressControl('Check');
  }

  async orderOptions({ correctIds: [firstId, secondId, ...otherIds] }, isCorrect) {
    const leadingIds = isCorrect ? [firstId, secondId] : [secondId, firstId];
    for (const id of [...leadingIds, ...otherIds]) await this.pressOption(id);
    await this.app.pressControl('Check');
  }

  getPosition({ string, fret }) {
    return this.app.getControl(
      new RegExp(`^String ${string}, ${fret === 0 ? 'open' : `fret ${fret}`}(,|$)`),
    );
  }

  tapAnswerPosition({ correctPositions, maxFret }, isCorrect) {
    const [{ string, fret }] = correctPositions;
    const wrongPosition = [
      { string, fret: Math.abs(fret - 1) },
      ...STRING_NUMBERS.map((otherString) => ({ string: otherString, fret })),
    ].find(
      (position) =>
        position.fret <= maxFret &&
        !correctPositions.some(
          (item) => item.string === position.string && item.fret === position.fret,
        ),
    );
    return this.getPosition(isCorrect ? { string, fret } : wrongPosition).click();
  }

  // The page's clock is paused and stepped, so that tap times do not depend on machine load.
  async tapRhythm({ targetTimesMs, audio }, isCorrect) {
    const { clock } = this.page;
    await this.app.getControl('Start the count-in').scrollIntoViewIfNeeded();
    await clock.pauseAt(this.timeMs);
    await this.app.pressControl('Start the count-in');
    let elapsedMs = 0;
    for (const timeMs of isCorrect ? targetTimesMs : targetTimesMs.slice(0, 1)) {
      await clock.runFor(timeMs - elapsedMs);
      elapsedMs = timeMs;
      await this.app.pressControl('Tap pad');
    }
    await clock.runFor(audio.durationMs - elapsedMs);
    await clock.resume();
    await clock.setFixedTime(this.timeMs);
  }
}
