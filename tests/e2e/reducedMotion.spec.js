import { expect, test } from '../support/AppPage';

/** Opens a sheet, and returns the number of distinct positions at which a frame showed it. */
async function countSheetPositions(app) {
  await app.launch();
  const positions = await app.page.evaluateHandle(() => {
    const tops = new Set();
    new MutationObserver(() => {
      const top = document.querySelector('[aria-modal] h1')?.getBoundingClientRect().top;
      if (top < window.innerHeight) tops.add(Math.round(top));
    }).observe(document.body, { subtree: true, attributes: true, childList: true });
    return tops;
  });
  // The fake clock draws every frame of the animation, however loaded the machine is.
  await app.pauseClock();
  await app.pressControl('Try a sample');
  await app.page.clock.runFor(1000);
  return positions.evaluate((tops) => tops.size);
}

test.beforeEach(({ page }) => page.clock.install());

test('a sheet slides in by default', async ({ app }) => {
  expect(await countSheetPositions(app)).toBeGreaterThan(2);
});

test('a sheet appears in place if motion is reduced', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await countSheetPositions(app)).toBe(1);
});
