import { reportFigure } from '../../scripts/benchmarks/measure';

const CPU_THROTTLING_RATE = 4;
// A screen is complete once no element or text has changed for this long.
const QUIET_PERIOD_MS = 400;

// Runs in the page. Presses `element`, or types `text` into it, and times the frames that follow.
async function measureFrames(element, { text, quietPeriodMs }) {
  const waitForPaint = () =>
    new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  const paintTimesMs = [];
  let changeCount = 0;
  async function recordPaint() {
    changeCount += 1;
    await waitForPaint();
    paintTimesMs.push(performance.now());
  }
  const isComplete = () =>
    paintTimesMs.length === changeCount && performance.now() - paintTimesMs.at(-1) > quietPeriodMs;
  const observer = new MutationObserver(recordPaint);
  observer.observe(document.body, { childList: true, characterData: true, subtree: true });

  const startMs = performance.now();
  if (text === undefined) element.click();
  else document.execCommand('insertText', false, text);
  await recordPaint();
  while (!isComplete()) {
    await new Promise(requestIdleCallback);
    await waitForPaint();
  }
  observer.disconnect();
  return { firstFrameMs: paintTimesMs[0] - startMs, lastFrameMs: paintTimesMs.at(-1) - startMs };
}

/**
 * Times interactions with `app`, an AppPage, on a throttled processor. Each figure is the time until
 * the screen is complete, with that until the next frame and the main thread's processor time.
 */
export class ScreenTimer {
  constructor(app) {
    this.app = app;
  }

  async connect() {
    this.session = await this.app.page.context().newCDPSession(this.app.page);
    await this.session.send('Performance.enable', { timeDomain: 'threadTicks' });
  }

  /** Only `runTask` is throttled, so that the steps between measurements stay quick. */
  async runThrottled(runTask) {
    await this.session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
    const result = await runTask();
    await this.session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
    return result;
  }

  async readProcessorMs() {
    const { metrics } = await this.session.send('Performance.getMetrics');
    return 1000 * metrics.find(({ name }) => name === 'TaskDuration').value;
  }

  async timeInteraction(name, locator, text) {
    const element = await locator.elementHandle();
    const startMs = await this.readProcessorMs();
    const { firstFrameMs, lastFrameMs } = await this.runThrottled(() =>
      element.evaluate(measureFrames, { text, quietPeriodMs: QUIET_PERIOD_MS }),
    );
    const processorMs = (await this.readProcessorMs()) - startMs;
    reportFigure(
      name,
      Math.round(lastFrameMs),
      `ms  (next frame ${Math.round(firstFrameMs)}, processor ${Math.round(processorMs)})`,
    );
  }

  timePress(name, controlName, role) {
    return this.timeInteraction(name, this.app.getControl(controlName, role));
  }

  /** Types `text` at the cursor of the text field `fieldName`. */
  async timeTyping(name, fieldName, text) {
    const field = this.app.getControl(fieldName, 'textbox');
    await field.focus();
    await this.timeInteraction(name, field, text);
  }

  /** Times the screen that `controlName` opens, and returns to the current one. */
  async timeVisit(name, controlName) {
    await this.timePress(name, controlName);
    await this.app.pressControl(/^(Back|Close)$/);
  }
}
