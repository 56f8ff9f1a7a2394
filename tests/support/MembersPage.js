import { CommunityPage } from './CommunityPage';

/** Drives the profiles and the leaderboard of the Community tab. */
export class MembersPage extends CommunityPage {
  /** Goes from the feed to the profile of `member`. */
  async openMember({ displayName, handle }) {
    await this.searchFor(`@${handle}`);
    await this.app.pressControl(`${displayName}, @${handle}`);
    await this.app.getControl(displayName, 'heading').waitFor();
  }

  async submitHandle({ displayName, handle }) {
    await this.app.fillField('Display name', displayName);
    await this.app.fillField('Handle', handle);
    await this.app.pressControl('Create my profile');
  }

  async blockOpenMember() {
    await this.app.pressControl('More');
    await this.app.pressInSheet('Block');
    await this.app.pressInSheet('Block player');
  }

  getOwnRank() {
    return this.app.getControl(/^You: /);
  }
}
