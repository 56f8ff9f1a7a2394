import { encode } from 'iconv-lite';
import { expect, test } from '../support/AppPage';

test('a file in a guessed code page is saved with the spelling that the user chooses', async ({
  app,
}) => {
  await app.launch();
  await app.pressControl('Import');
  await app.pickFiles('Choose a file', {
    name: 'a.cho',
    content: encode('{title: Да}\n[G]La la la', 'cp1251'),
  });
  await app.pressControl('Change');
  await app.pressInSheet('Cyrillic');
  await expect(app.getText(/read as Cyrillic/)).toBeVisible();
  await app.pressControl('Save to library');
  await expect.poll(() => app.readRecords('songs')).toMatchObject([{ title: 'Да' }]);
});
