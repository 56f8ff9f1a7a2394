import { BACKEND_PORTS } from '../../dev/backend/settings';
import { AccountPage } from './AccountPage';

const isBackendUrl = ({ port }) => Object.values(BACKEND_PORTS).includes(Number(port));

/** Drives the Community tab. The backend must be running. */
export class CommunityPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  openTab() {
    return this.app.pressControl('Community', 'tab');
  }

  /** Goes from any tab of a signed-out Premium app to the feed of `login`. */
  async signIn(login) {
    await this.openTab();
    await this.app.pressControl('Sign in');
    await new AccountPage(this.app).submitCredentials(login);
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

  /** Restarts the app without a connection to the backend. The preview's own files still load. */
  async restartOffline() {
    await this.page.route(isBackendUrl, (route) => route.abort());
    await this.app.restart();
  }

  async reconnect() {
    await this.page.unroute(isBackendUrl);
    await this.app.setControls({ network: 'offline' });
    await this.app.setControls({ network: 'online' });
  }
}
