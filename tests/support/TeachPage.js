import { AccountPage } from './AccountPage';

/** Drives the Teach tab. The backend must be running. */
export class TeachPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
    this.account = new AccountPage(app);
  }

  /** Goes from any tab of a signed-out app to the roster of `login`. */
  async openRoster(login) {
    await this.account.signInFromSettings(login);
    await this.app.pressControl('Back');
    await this.app.pressControl('Teach', 'tab');
    await this.app.getControl('Add student').waitFor();
  }

  selectSegment(name) {
    return this.app.pressControl(name, 'radio');
  }

  /** Returns the row with `testId` that contains `text`. */
  getRow(testId, text) {
    return this.app.getAll(testId).filter({ hasText: text }).last();
  }

  getStudent(name) {
    return this.getRow('student-row', name);
  }

  pressRow(testId, text) {
    return this.getRow(testId, text).getByRole('button').first().click();
  }

  /** Leaves the invite sheet open. `teacherName` is given for the first student only. */
  async addStudent(name, teacherName) {
    await this.app.pressControl('Add student');
    await this.app.fillField('Student’s name', name);
    if (teacherName) await this.app.fillField('Your name, as students see it', teacherName);
    await this.app.pressInSheet('Create invite');
    await this.app.getControl(`Invite ${name}`, 'heading').waitFor();
  }

  async readInviteCode() {
    return (await this.app.getAll('invite-code').textContent({ timeout: 30000 })).replace(' ', '');
  }

  /** Opens the form for the lesson `title` from the Students or Assignments segment. */
  async chooseLesson(title) {
    await this.app.pressControl('Assign a lesson');
    await this.app.fillField('Search lessons', title);
    await this.pressRow('lesson-row', title);
  }

  async submitAssignment() {
    await this.app.pressInSheet(/^Assign to \d+ students?$/);
  }

  async removeStudent(name) {
    await this.pressRow('student-row', name);
    await this.app.pressControl(`Options for ${name}`);
    await this.app.pressInSheet('Remove');
    await this.app.pressInSheet('Remove student');
  }
}
