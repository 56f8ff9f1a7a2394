import { expect, test } from '../support/AppPage';

test('Licences shows the licence of a font', async ({ app }) => {
  await app.launch();
  await app.pressControl('Settings');
  await app.pressControl('Licences');
  await app.pressControl('Inter');
  await expect(app.getText('Copyright 2020 The Inter Project Authors')).toBeVisible();
});
