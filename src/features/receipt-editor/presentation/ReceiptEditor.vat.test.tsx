import { screen } from '@testing-library/react-native';

import type { Receipt } from '@/core/records/receipt';
import { createReceipt } from '@test/factories/records';
import { openTestServices } from '@test/support/openTestServices';
import { fillField } from '@test/support/screens/fillField';
import { pressControl } from '@test/support/screens/pressControl';
import { type EditorDriver, renderEditor } from '@test/support/screens/renderEditor';

async function openReceipt(overrides: Partial<Receipt>): Promise<EditorDriver> {
  const receipt = createReceipt(overrides);
  return renderEditor(await openTestServices({ receipts: [receipt] }), { receiptId: receipt.id });
}

const misreadLines = [{ vatRate: '19', grossAmount: 2380, vatAmount: 880 }];

it('keeps the printed VAT of a partly exempt receipt', async () => {
  const vatLines = [{ vatRate: '21', grossAmount: 4840, vatAmount: 840 }];
  const { saveForm } = await openReceipt({ grossAmount: 6840, vatLines });

  await fillField('Total', '63.40');

  expect(await saveForm()).toMatchObject([{ grossAmount: 6340, vatLines }]);
});

it('warns about VAT that does not match its rate', async () => {
  await openReceipt({ vatLines: misreadLines });

  expect(screen.getByText(/the tax would be €3\.80/)).toBeOnTheScreen();
});

it('saves VAT that does not match its rate', async () => {
  const { saveForm } = await openReceipt({ vatLines: misreadLines });

  await fillField('Merchant', 'Hofladen Weber');

  expect(await saveForm()).toMatchObject([{ merchant: 'Hofladen Weber', vatLines: misreadLines }]);
});

it('recalculates VAT on request', async () => {
  await openReceipt({ vatLines: misreadLines });

  await pressControl('button', 'Use €3.80');

  expect(screen.getByLabelText('VAT 19%')).toHaveDisplayValue('3.80');
});

it('accepts a custom rate', async () => {
  await openReceipt({ grossAmount: 10550 });

  await pressControl('button', 'Add VAT line');
  await pressControl('button', 'Tax rate, 19%');
  await fillField('Other rate', '5,5');
  await pressControl('button', 'Use other rate');

  expect(await screen.findByLabelText('VAT 5.5%')).toHaveDisplayValue('5.50');
});

it('removes the error of a VAT amount once it is corrected', async () => {
  await openReceipt({ vatLines: misreadLines });
  await fillField('VAT 19%', '3..8');
  await pressControl('button', 'Save');
  await screen.findByText('Enter an amount like 12.50.');

  await fillField('VAT 19%', '3.8');

  expect(screen.queryByText('Enter an amount like 12.50.')).not.toBeOnTheScreen();
});

it('removes a line', async () => {
  const { saveForm } = await openReceipt({ vatLines: misreadLines });

  await pressControl('button', 'Remove VAT 19%');

  expect(await saveForm()).toMatchObject([{ vatLines: [] }]);
});
