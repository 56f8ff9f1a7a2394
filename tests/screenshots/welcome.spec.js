import { defineScreenshots } from '../support/defineScreenshots';

defineScreenshots('welcome', async ({ launch, capture }) => {
  await launch({ isFreshInstall: true });
  await capture('welcome');
});
