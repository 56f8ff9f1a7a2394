import { colorSchemes } from '../../../src/constants/tokens';

// The next two functions run in the page, so they cannot refer to this module.
function hasBackgroundColor(color) {
  const { style } = document.createElement('div');
  style.color = color;
  return Array.from(document.querySelectorAll('div')).some(
    (element) => getComputedStyle(element).backgroundColor === style.color,
  );
}

function serializePage() {
  // react-native-web inserts its rules through the CSSOM, so they are absent from the markup.
  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  const body = document.body.cloneNode(true);
  for (const element of body.querySelectorAll('iframe, [data-testid="developer-handle"]'))
    element.remove();
  return {
    // React Navigation sets the title to the name of the focused route.
    routeName: document.title,
    html: `<style>${rules.map((rule) => rule.cssText).join('\n')}</style>${body.outerHTML}`,
  };
}

/**
 * Returns a static `{ schemeName, routeName, html }` of `page` in each of `schemeNames`. The app's
 * appearance must be "system". Auditing a copy later leaves the timing of the scenario unchanged.
 */
export async function takeSnapshots(page, { schemeNames = Object.keys(colorSchemes) } = {}) {
  const snapshots = [];
  for (const schemeName of schemeNames) {
    await page.emulateMedia({ colorScheme: schemeName });
    await page.waitForFunction(hasBackgroundColor, colorSchemes[schemeName].background);
    snapshots.push({ schemeName, ...(await page.evaluate(serializePage)) });
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  return snapshots;
}
