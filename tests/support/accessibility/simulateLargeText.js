// The largest text size of iOS. Each component limits it with maxFontSizeMultiplier.
const SYSTEM_FONT_SCALE = 3.571;
const BUNDLE_URL_PATTERN = '**/_expo/static/js/web/index-*.js';
const DEFAULT_FONT_SCALE_SOURCE = '{fontScale:1,';

// Runs in the page. react-native-web drops the font scaling props, so they are read from React.
function scaleRenderedText(systemFontScale) {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
  const scaledElements = new WeakSet();
  const sheet = new CSSStyleSheet();
  // Text in a row shrinks by default in a browser, but not in Yoga, where it overflows.
  sheet.insertRule(':where([dir="auto"]) { flex-shrink: 0; max-width: 100% }');
  const definedSizes = new Set();
  document.adoptedStyleSheets = [sheet];

  function findProp(element, name) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
    return fiber?.memoizedProps[name];
  }

  function getScaledSizes(element) {
    const maxScale = findProp(element, 'maxFontSizeMultiplier') ?? Infinity;
    const isScalable = findProp(element, 'allowFontScaling') !== false;
    const scale = isScalable ? Math.min(systemFontScale, maxScale) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [fontSize, lineHeight].map((size) =>
      size === 'normal' ? size : `${parseFloat(size) * scale}px`,
    );
  }

  // A rule selected by an attribute survives React's updates of the element's inline style.
  function applySizes(element, [fontSize, lineHeight]) {
    const key = `${fontSize}/${lineHeight}`;
    if (!definedSizes.has(key)) {
      sheet.insertRule(
        `[data-text-size="${key}"] { font-size: ${fontSize} !important; line-height: ${lineHeight} !important }`,
      );
    }
    definedSizes.add(key);
    element.dataset.textSize = key;
    scaledElements.add(element);
  }

  // A span that is added to scaled text inherits the scaled size.
  function inheritsScaledSize(element) {
    const { parentElement } = element;
    return (
      scaledElements.has(parentElement) &&
      getComputedStyle(element).fontSize === getComputedStyle(parentElement).fontSize
    );
  }

  new MutationObserver(() => {
    Array.from(document.querySelectorAll(TEXT_SELECTOR))
      .filter((element) => !scaledElements.has(element) && !inheritsScaledSize(element))
      .map((element) => [element, getScaledSizes(element)])
      .forEach(([element, sizes]) => applySizes(element, sizes));
  }).observe(document, { childList: true, subtree: true });
}

// react-native-web reports a constant fontScale of 1, and Dimensions.set throws in a browser.
async function serveBundleWithFontScale(route) {
  const response = await route.fetch();
  const bundle = await response.text();
  if (!bundle.includes(DEFAULT_FONT_SCALE_SOURCE))
    throw new Error(`${route.request().url()} does not contain "${DEFAULT_FONT_SCALE_SOURCE}"`);
  const body = bundle.replaceAll(DEFAULT_FONT_SCALE_SOURCE, `{fontScale:${SYSTEM_FONT_SCALE},`);
  await route.fulfill({ response, body });
}

/** Scales text, and reports `useWindowDimensions().fontScale`, as a phone does at its largest text size. */
export async function simulateLargeText(page) {
  await page.route(BUNDLE_URL_PATTERN, serveBundleWithFontScale);
  await page.addInitScript(scaleRenderedText, SYSTEM_FONT_SCALE);
}
