import { test as appTest } from '../AppPage';
import { AuditPage } from './AuditPage';

/** The `test` of AppPage.js with an `auditPage` fixture. */
export const test = appTest.extend({
  // It has its own context, because a scenario's fake clock applies to every page of a context.
  auditPage: [
    async ({ browser }, provideFixture, { project }) => {
      const { baseURL, viewport } = project.use;
      const context = await browser.newContext({ baseURL, viewport });
      const auditPage = new AuditPage(await context.newPage());
      await auditPage.open();
      await provideFixture(auditPage);
      await context.close();
    },
    { scope: 'worker' },
  ],
});
