import { test } from '../support/accessibility/auditTest';
import { expect } from '../support/AppPage';

const TARGET_STYLE = 'width: 44px; height: 44px';
const DEFECTS = [
  ['a control without a role', 'role', `<div tabindex="0" style="${TARGET_STYLE}">Play</div>`],
  ['a button without a label', 'button-name', `<button style="${TARGET_STYLE}"></button>`],
  ['a 43-point target', 'target-size', '<button style="width: 60px; height: 43px">Play</button>'],
  ['text at 4.47:1', 'color-contrast', '<p style="color: #777">Verse</p>'],
  ['large text at 4.47:1', 'color-contrast', '<h1 style="color: #777">Verse</h1>'],
  ['a single character at 4.47:1', 'color-contrast', '<p style="color: #777">G</p>'],
  [
    'faint text that is scrolled out of view',
    'color-contrast',
    '<div style="height: 50px; overflow: auto"><p style="margin-top: 2000px; color: #777">Verse</p></div>',
  ],
];

for (const [description, expectedRule, html] of DEFECTS) {
  test(`the audit reports ${description} @audit`, async ({ auditPage }) => {
    expect(await auditPage.findDefects(html)).toEqual([expect.stringMatching(`^${expectedRule}:`)]);
  });
}

test('the audit accepts a labelled 44-point button @audit', async ({ auditPage }) => {
  expect(await auditPage.findDefects(`<button style="${TARGET_STYLE}">Go</button>`)).toEqual([]);
});
