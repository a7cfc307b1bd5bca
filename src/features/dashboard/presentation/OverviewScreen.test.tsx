import { fireEventAsync, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import type { Receipt } from '@/core/records/receipt';
import { BUSINESS_FOLDER, createBusinessReceipt, PRIVATE_FOLDER } from '@test/factories/figures';
import { createFiledReceipt, createReceipt } from '@test/factories/records';
import { openTestServices, type TestServices } from '@test/support/openTestServices';
import { pressControl } from '@test/support/screens/pressControl';
import { renderApp } from '@test/support/screens/renderApp';

const AUGUST_EXPENSE = createBusinessReceipt();
const JULY_INCOME = createBusinessReceipt({
  merchant: 'Studio Halvorsen',
  direction: 'income',
  date: '2026-07-01',
  grossAmount: 50_000,
  vatLines: [],
});
const CHART_LABEL = 'Income and expenses by month';

async function renderDashboard(receipts: Receipt[]): Promise<TestServices> {
  const services = await openTestServices({ folders: [BUSINESS_FOLDER, PRIVATE_FOLDER], receipts });
  await renderApp(services);
  await screen.findByRole('heading', { name: 'Overview' });
  return services;
}

describe('without receipts', () => {
  it('starts a scan', async () => {
    const { documentScanner } = await renderDashboard([]);
    const scanPages = jest.spyOn(documentScanner, 'scanPages').mockResolvedValue([]);

    await pressControl('button', 'Scan a receipt');

    expect(scanPages).toHaveBeenCalledTimes(1);
  });

  it('opens the file picker', async () => {
    const { filePicker } = await renderDashboard([]);
    const pickDocuments = jest.spyOn(filePicker, 'pickDocuments').mockResolvedValue([]);

    await pressControl('button', 'Import a file');

    expect(pickDocuments).toHaveBeenCalledTimes(1);
  });
});

describe('figures', () => {
  it('opens on the latest year with filed receipts', async () => {
    await renderDashboard([createBusinessReceipt({ date: '2025-03-01' }), createReceipt()]);

    expect(screen.getByLabelText('Net in 2025, incl. VAT: −€119.00')).toBeOnTheScreen();
  });

  it('shows zero for a year without receipts', async () => {
    await renderDashboard([createBusinessReceipt({ date: '2025-03-01' })]);

    await pressControl('button', 'Tax year 2025');
    await pressControl('radio', '2026');

    expect(screen.getByLabelText('Net in 2026, incl. VAT: €0.00')).toBeOnTheScreen();
  });

  it('limits the figures to the chosen area', async () => {
    await renderDashboard([AUGUST_EXPENSE, createFiledReceipt(PRIVATE_FOLDER)]);

    await pressControl('radio', 'Private');

    expect(screen.getByLabelText('Expenses: €23.80')).toBeOnTheScreen();
  });

  it.each([
    ['Income: €500.00', 'Studio Halvorsen'],
    ['Input VAT: €19.00', 'Papeterie Sommerfeld'],
    ['All receipts of August', 'Papeterie Sommerfeld'],
    ['1 not counted', 'Undated'],
  ])('opens only the receipt behind "%s"', async (name, expectedMerchant) => {
    await renderDashboard([
      AUGUST_EXPENSE,
      JULY_INCOME,
      createBusinessReceipt({ merchant: 'Undated', date: null }),
    ]);

    await pressControl('button', name);

    expect(screen.getByText(/Studio|Papeterie|Undated/)).toHaveTextContent(expectedMerchant);
  });
});

it('lets a screen reader step through the months', async () => {
  await renderDashboard([AUGUST_EXPENSE, JULY_INCOME]);

  await fireEventAsync(
    screen.getByRole('adjustable', { name: CHART_LABEL }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'decrement' } },
  );

  expect(screen.getByLabelText(CHART_LABEL)).toHaveAccessibilityValue({
    text: 'July: income €500.00, expenses €0.00',
  });
});

it.each<[string, Partial<Receipt>]>([
  ['1 to review, In your Inbox', { status: 'inbox', folderId: null }],
  ['1 to check, May be misread', { needsReview: true }],
  ['1 rate missing, Not in totals', { currency: 'VES' }],
  ['1 incomplete, Not in totals', { grossAmount: null, vatLines: [] }],
])('opens only the receipt of the card "%s"', async (name, overrides) => {
  await renderDashboard([
    AUGUST_EXPENSE,
    createBusinessReceipt({ merchant: 'Taxi Nordstern', ...overrides }),
  ]);

  await pressControl('button', name);

  expect(screen.getByText(/Taxi|Papeterie/)).toHaveTextContent('Taxi Nordstern');
});

it('lists the last 20 receipts', async () => {
  await renderDashboard(times(21, () => createBusinessReceipt()));

  expect(screen.getAllByText('Papeterie Sommerfeld')).toHaveLength(20);
});
