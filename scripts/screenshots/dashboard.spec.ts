import type { Receipt } from '@/core/records/receipt';
import type { AppOptions } from '@test/browser/support/appOptions';
import { createFiledReceipt } from '@test/factories/records';

import { captureScreens } from './captureScreens';

const EDGE_CASES: Partial<Receipt>[] = [
  { date: null },
  { needsReview: true },
  { date: '2026-03-03', grossAmount: -450_000 },
  { date: '2025-11-04', grossAmount: null },
];

const createEdgeCaseReceipts: AppOptions['createRecords'] = ({ folders, receipts }) => ({
  receipts: folders
    .slice(1, 2)
    .flatMap((folder) =>
      EDGE_CASES.map((values) =>
        createFiledReceipt(folder, { ...values, currency: receipts[0]?.currency }),
      ),
    ),
});

captureScreens('home-empty', {}, ({ saveScreenshot }) => saveScreenshot('start'));

captureScreens('home', { seed: 'demo' }, async (tour) => {
  const { page, translate, pressControl, saveScreenshot } = tour;
  await saveScreenshot('overview');

  await pressControl('button', `${translate('tax.terms.expenses')}:`);
  await saveScreenshot('figure');
  await pressControl('button', translate('common.back'));

  await pressControl('button', translate('dashboard.summary'));
  await pressControl('radio', translate('common.areas.business'));
  await saveScreenshot('summary');

  await page
    .getByRole('heading', { name: translate('tax.report.categories.expense') })
    .evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot('summary-categories');

  await page
    .getByRole('button', { name: translate('summary.export', { period: 2026 }) })
    .scrollIntoViewIfNeeded();
  await saveScreenshot('summary-vat');

  await pressControl('radio', translate('common.areas.rental'));
  await pressControl('radio', translate('summary.period.quarter', { quarter: 2 }));
  await saveScreenshot('summary-rental');
});

captureScreens(
  'attention',
  { seed: 'demo', createRecords: createEdgeCaseReceipts },
  async (tour) => {
    const { translate, pressControl, saveScreenshot } = tour;
    await saveScreenshot('cards');

    await pressControl('button', translate('dashboard.attention.incomplete.title', { count: 2 }));
    await saveScreenshot('list');
    await pressControl('button', translate('common.back'));

    await pressControl('button', translate('common.taxYear'));
    await pressControl('radio', '2025');
    await saveScreenshot('empty-year');

    await pressControl('button', translate('dashboard.summary'));
    await saveScreenshot('empty-summary');
  },
);
