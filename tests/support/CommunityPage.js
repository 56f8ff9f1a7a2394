import { AccountPage } from './AccountPage';

/** Drives the Community tab. The backend must be running. */
export class CommunityPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
    this.account = new AccountPage(app);
  }

  openTab() {
    return this.app.pressControl('Community', 'tab');
  }

  /** Goes from any tab of a signed-out Premium app to the feed of `login`. */
  async signIn(login) {
    await this.account.signInFromTab('Community', login);
    await this.app.getControl('Latest', 'radio').waitFor();
  }

  selectSegment(name) {
    return this.app.pressControl(name, 'radio');
  }

  searchFor(text) {
    return this.app.fillField('Search songs and players', text);
  }

  getTitles() {
    return this.app.getAll('arrangement-title');
  }

  getCard(title) {
    return this.app.getAll('arrangement-card').filter({ hasText: title });
  }

  /** Goes from the feed to the share preview of the library song `title`. */
  async openSharePreview(title) {
    await this.app.pressControl('Share an arrangement');
    await this.app.getControl('Search your library', 'textbox').waitFor();
    await this.app.pressControl(title);
  }
}
