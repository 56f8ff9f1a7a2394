import { AxeBuilder } from '@axe-core/playwright';
import { sizes } from '../../../src/constants/tokens';

const BLANK_PATH = '/audit';
const MIN_CONTRAST_RATIO = 4.5;
const CONTROL_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  // VoiceOver cannot reach a control inside another control.
  'nested-interactive',
  'role-img-alt',
];
// By default, axe accepts 3:1 for large text and skips single characters such as the chord "G".
const CONTRAST_OPTIONS = {
  ignoreLength: true,
  contrastRatio: {
    normal: { expected: MIN_CONTRAST_RATIO },
    large: { expected: MIN_CONTRAST_RATIO },
  },
};

// Runs in the page. react-native-web gives every Pressable a tabindex, and ignores hitSlop.
function findControlDefects(minSize) {
  const controls = document.querySelectorAll(
    'button, textarea, input:not([readonly]), [role="slider"], [tabindex="0"]',
  );
  return Array.from(controls)
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = control.ariaLabel ?? control.textContent.slice(0, 40);
      const { width, height } = control.getBoundingClientRect();
      // A Modal brackets its content with two empty focus traps.
      if (control.role === 'presentation') return [];
      if (control.tagName === 'DIV' && !control.role) return [`role: "${name}" has none`];
      // A bar of a chart is as wide as its lyrics, which WCAG 2.5.5 allows for targets in text.
      const isInline = control.closest('[data-testid="chart-row"]');
      if (Math.round(isInline ? height : Math.min(width, height)) >= minSize) return [];
      return [`target-size: "${name}" is ${Math.round(width)}×${Math.round(height)}`];
    });
}

function describeViolation({ id, nodes }) {
  return nodes.map(({ html, any: [check] }) => {
    const element = html.replace(/ (class|style|dir)="[^"]*"/g, '').slice(0, 120);
    if (id !== 'color-contrast') return `${id}: ${element}`;
    const { contrastRatio, fgColor, bgColor } = check.data;
    return `${id}: ${element} is ${contrastRatio}:1 (${fgColor} on ${bgColor})`;
  });
}

/** Finds accessibility defects in static markup, such as a snapshot from takeSnapshots. */
export class AuditPage {
  constructor(page) {
    this.page = page;
  }

  /** Opens an empty document on the preview's origin, from which the app's fonts can load. */
  async open() {
    await this.page.route(BLANK_PATH, (route) =>
      route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }),
    );
    await this.page.goto(BLANK_PATH);
  }

  /** Returns a description of each defect in `html`. */
  async findDefects(html) {
    await this.page.evaluate(async (markup) => {
      document.documentElement.innerHTML = markup;
      await Promise.all(Array.from(document.fonts, (font) => font.load()));
    }, html);
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({
        runOnly: [...CONTROL_RULES, 'color-contrast'],
        resultTypes: ['violations'],
        checks: { 'color-contrast': { options: CONTRAST_OPTIONS } },
      })
      .analyze();
    return [
      ...(await this.page.evaluate(findControlDefects, sizes.touchTarget)),
      ...violations.flatMap(describeViolation),
    ];
  }
}
