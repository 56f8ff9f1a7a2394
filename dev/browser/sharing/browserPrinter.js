const FRAME_ID = 'print-frame';

// expo-print's web build ignores its `html` option and prints the app's own page.
async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: html,
    hidden: true,
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

/** The printer service. A browser saves a PDF from its print dialog. */
export const browserPrinter = { printHtml, sharePdf: printHtml };
