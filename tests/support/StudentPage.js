import { AccountPage } from './AccountPage';
import { AppPage, expect } from './AppPage';
import { LearnPage } from './LearnPage';

/** Joins a teacher and takes assignments as a student would. The backend must be running. */
export class StudentPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
    this.account = new AccountPage(app);
    this.learn = new LearnPage(app);
  }

  /** Opens the invite link of `code` in the running app. */
  openInviteLink(code) {
    return this.page.evaluate((path) => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/join/${code}`);
  }

  /** Goes from any tab to the Join screen. */
  async openJoin() {
    await this.learn.openMap();
    await this.app.pressControl('Teachers');
    await this.app.pressControl(/^Join (a|another) teacher$/);
  }

  async submitCode(text) {
    await this.app.fillField('Invite code', text);
    await this.app.pressControl('Continue');
  }

  /** Signs in from the Join screen, which then shows the invite. */
  async signIn(login) {
    await this.app.pressControl('Sign in to continue');
    await this.account.completeSignIn(login);
  }

  /** Accepts the invite on screen, which opens the Learn map. */
  async acceptInvite() {
    await this.app.pressControl('Accept and join');
    await this.app.getControl('Learn', 'heading').waitFor();
  }

  /** Goes from any tab of a signed-out app to the Learn map, joined through `code` as `login`. */
  async joinTeacher(code, login) {
    await this.openInviteLink(code);
    await this.signIn(login);
    await this.acceptInvite();
  }

  /** The card on the map, or the row in the full list, of the assignment of the lesson `title`. */
  getAssignment(title) {
    return this.app.getAll('assignment').filter({ hasText: title }).last();
  }

  /**
   * Opens the assignment of `lesson` and answers its round, `correctCount` questions correctly (default:
   * all). It fixes the page's wall clock at the current time, which seeds the round.
   */
  async takeAssignment(lesson, correctCount) {
    this.learn.timeMs = Date.now();
    await this.page.clock.setFixedTime(this.learn.timeMs);
    await this.getAssignment(lesson.title).click();
    await this.learn.readPages(lesson);
    await this.learn.answerRound(this.learn.listQuestions(lesson), correctCount);
  }
}

/**
 * A fixture that provides a StudentPage in a second browser context, on which the test calls
 * `student.app.launch()`. Usage: `test.extend({ student: provideStudentDevice })`.
 */
export async function provideStudentDevice({ browser, baseURL, viewport }, provideFixture) {
  const context = await browser.newContext({ baseURL, viewport });
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await provideFixture(new StudentPage(new AppPage(page)));
  await context.close();
  expect(pageErrors).toEqual([]);
}
