import { screen } from '@testing-library/react-native';

import type { Receipt } from '@/core/records/receipt';
import { BUSINESS_FOLDER, createBusinessReceipt } from '@test/factories/figures';
import { openTestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

const QUARTERLY_RECEIPTS = ['2026-02-01', '2026-05-01', '2026-08-01'].map((date) =>
  createBusinessReceipt({ date }),
);

async function openBusinessSummary(
  receipts: Receipt[],
  { proOwned } = { proOwned: false },
): Promise<void> {
  await renderApp(
    await openTestServices({ folders: [BUSINESS_FOLDER], receipts, deviceSettings: { proOwned } }),
  );
  await pressControl('radio', 'Business');
  await pressControl('button', 'Summary');
}

it('limits the result to a quarter', async () => {
  await openBusinessSummary(QUARTERLY_RECEIPTS);

  await pressControl('radio', 'Q2');

  expect(screen.getByLabelText(/^Profit/)).toHaveTextContent('−€100.00');
});

it('adds the earlier quarters for the year to date', async () => {
  await openBusinessSummary(QUARTERLY_RECEIPTS);

  await pressControl('radio', 'Q2');
  await pressControl('switch', 'Year to date');

  expect(screen.getByLabelText(/^Profit/)).toHaveTextContent('−€200.00');
});

it('says that an invoice was paid in another year', async () => {
  await openBusinessSummary([
    createBusinessReceipt({ date: '2025-12-20', paymentDate: '2026-01-15' }),
  ]);

  expect(screen.getByText(/^1 receipt was issued and paid in different periods/)).toBeOnTheScreen();
});

it('opens the receipts of a VAT rate', async () => {
  await openBusinessSummary(QUARTERLY_RECEIPTS);

  await pressControl('button', /^19%/);

  expect(screen.getAllByText('Papeterie Sommerfeld')).toHaveLength(3);
});

it('offers Pro before an export', async () => {
  await openBusinessSummary(QUARTERLY_RECEIPTS);

  await pressControl('button', /^Export 2026/);

  expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeOnTheScreen();
});

it('passes the quarter to the export', async () => {
  await openBusinessSummary(QUARTERLY_RECEIPTS, { proOwned: true });

  await pressControl('radio', 'Q2');
  await pressControl('button', 'Export Q2 2026');
  await screen.findByRole('button', { name: 'Export ZIP' });

  expect(screen.getByRole('radio', { name: 'Q2' })).toBeChecked();
});
