import { expect, type Page, test } from '@playwright/test';

import { listViolations } from './listViolations';
import { readScreenContent } from './readScreenContent';

const STYLE = '<style>button, div { display: block; width: 44px; height: 44px }</style>';

const VIOLATION_CASES = [
  ['<div tabindex="0">Save</div>', 'has no role'],
  ['<button role="button">&#xF0156;</button>', 'has no accessible name'],
  ['<button role="button" style="height: 43px">Save</button>', 'is smaller than 44 points'],
  ['<div dir="auto" style="margin-left: 99vw">Total</div>', 'overflows the viewport'],
  ['<div dir="auto">undefined receipts</div>', 'has an unresolved value'],
  ['<div dir="auto">common.save</div>', 'is a translation key'],
] as const;

async function auditHtml(page: Page, html: string): Promise<string[]> {
  await page.setContent(STYLE + html);
  return listViolations(await readScreenContent(page));
}

for (const [html, expectedViolation] of VIOLATION_CASES) {
  test(`the audit reports an element that ${expectedViolation}`, async ({ page }) => {
    expect(await auditHtml(page, html)).toEqual([expect.stringContaining(expectedViolation)]);
  });
}

test('the audit ignores a screen behind a sheet', async ({ page }) => {
  const html = '<main aria-hidden="true"><div tabindex="0">Save</div></main>';

  expect(await auditHtml(page, html)).toEqual([]);
});
