import { expect, test } from '@playwright/test';
import { findLayoutProblems } from './layout-problems.ts';

const faults = [
  [
    'text cut off at the side',
    '<p style="width: 20px; overflow: hidden">Total</p>',
    'clipped: Total',
  ],
  ['text cut off below', '<p style="height: 8px; overflow: hidden">Total</p>', 'clipped: Total'],
  ['text outside the window', '<p style="margin-left: 100vw">Total</p>', 'clipped: Total'],
  [
    'text that spills out of its control',
    '<p tabindex="0" style="width: 20px">Total</p>',
    'clipped: Total',
  ],
  [
    'text on top of other text',
    'Total <span style="margin-left: -20px">38,120</span>',
    'overlapping: Total, 38,120',
  ],
  [
    'sideways scrolling',
    '<p style="width: 20px; overflow: auto">Total</p>',
    'scrolls sideways: Total',
  ],
  [
    'a scrolling area that is too short',
    '<p style="height: 8px; overflow: auto">Total</p>',
    'scrolls in under half of the window: Total',
  ],
  ['a small target', '<p role="button" tabindex="0">Pay</p>', 'small target: Pay'],
];

for (const [name, html, expectedProblem] of faults) {
  test(`the layout check reports ${name}`, async ({ page }) => {
    await page.setContent(`<main>${html}</main>`);

    expect(await page.getByRole('main').evaluate(findLayoutProblems)).toEqual([expectedProblem]);
  });
}
