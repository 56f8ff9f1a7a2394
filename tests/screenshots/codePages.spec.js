import { encode } from 'iconv-lite';
import { defineScreenshots } from '../support/defineScreenshots';
import { createChartText } from '../support/importFixtures';

const FRENCH_CHART = '{title: Frère Jacques}\n[G]Frère Jacques, dormez-vous déjà?';

defineScreenshots('import with a guessed code page', async ({ app, launch, capture }) => {
  await launch();
  await app.pressControl('Import');
  await app.pickFiles(
    'Choose a file',
    { name: 'round.cho', content: encode(FRENCH_CHART, 'cp1252') },
    { name: 'danny.cho', content: createChartText('Danny Boy') },
  );
  await app.getText('Choose your songs').waitFor();
  await capture('import-code-page-review');
  await app.pressControl('Preview Frère Jacques');
  await capture('import-code-page');
  await app.pressControl('Change');
  await capture('import-code-page-choice');
});
