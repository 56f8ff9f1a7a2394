// Shared by the WebView page and by inspectChart.js, which pass in their own pdfjs-dist module.

const GLYPH_UNITS_PER_EM = 1000;
const MAX_SKEW_RATIO = 0.05;
const FAILURE_CAUSES = { PasswordException: 'password' };

// getTextContent reports only the width of a whole run. The operator list has each glyph's width.
async function readGlyphWidths({ OPS }, page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const widthsByKey = new Map();
  const savedFontNames = [];
  let fontName = null;
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) savedFontNames.push(fontName);
    if (operator === OPS.restore) fontName = savedFontNames.pop();
    if (operator === OPS.setFont) [fontName] = argsArray[index];
    if (operator !== OPS.showText) return;
    for (const glyph of argsArray[index][0]) {
      if (glyph?.unicode)
        widthsByKey.set(fontName + glyph.unicode, glyph.width / GLYPH_UNITS_PER_EM);
    }
  });
  return widthsByKey;
}

async function extractPage(pdfjs, page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const widthsByKey = await readGlyphWidths(pdfjs, page);
  const runs = items.flatMap(({ str: text, transform, width, fontName }) => {
    const [scaleX, skewY, , scaleY, x, y] = pdfjs.Util.transform(viewport.transform, transform);
    // Rotated text is a watermark or a margin note.
    if (!text.trim() || Math.abs(skewY) >= MAX_SKEW_RATIO * scaleX) return [];
    const glyphWidths = Array.from(text, (character) => {
      const emWidth = widthsByKey.get(fontName + character);
      return emWidth === undefined ? null : emWidth * scaleX;
    });
    return [{ text, x, y, width, fontSize: Math.abs(scaleY), fontName, glyphWidths }];
  });
  page.cleanup();
  return { width: viewport.width, height: viewport.height, runs };
}

/**
 * Calls `postMessage` with `{ type: 'page', page, pageCount }` for each page of the PDF in `bytes`,
 * or with `{ type: 'failure', cause }`, where `cause` is "password" or "corrupt". A page is
 * `{ width, height, runs }` in points from its top left corner; a run's `y` is its baseline.
 */
export async function extractPages(pdfjs, bytes, postMessage) {
  const loadingTask = pdfjs.getDocument({
    data: bytes,
    isEvalSupported: false,
    disableFontFace: true,
    useSystemFonts: false,
    useWasm: false,
    // Images are irrelevant, and this limit in pixels prevents their decoding.
    maxImageSize: 1,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    // getPage rejects for a document without pages.
    const pageCount = Math.max(pdf.numPages, 1);
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
      const page = await extractPage(pdfjs, await pdf.getPage(pageNumber));
      postMessage({ type: 'page', page, pageCount });
    }
  } catch (error) {
    postMessage({ type: 'failure', cause: FAILURE_CAUSES[error.name] ?? 'corrupt' });
  } finally {
    await loadingTask.destroy();
  }
}
