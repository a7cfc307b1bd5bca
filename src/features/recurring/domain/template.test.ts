import type { Receipt } from '@/core/records/receipt';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { createReceipt } from '@test/factories/records';

import { changeTemplateAmount, createTemplate } from './template';

function changeAmount(
  overrides: Partial<Receipt>,
  grossAmount: number,
): RecurringEntry['template'] {
  return changeTemplateAmount(createTemplate(createReceipt(overrides)), grossAmount);
}

describe('changeTemplateAmount', () => {
  it('recalculates the VAT from its rate', () => {
    const vatLines = [{ vatRate: '19', grossAmount: 2380, vatAmount: 380 }];

    expect(changeAmount({ vatLines }, 11900).vatLines).toEqual([
      { vatRate: '19', grossAmount: 11900, vatAmount: 1900 },
    ]);
  });

  it('scales a tax that has no rate', () => {
    const vatLines = [{ vatRate: null, grossAmount: 2380, vatAmount: 180 }];

    expect(changeAmount({ vatLines }, 4760).vatLines[0]?.vatAmount).toBe(360);
  });

  it('keeps the sum of several lines equal to the total', () => {
    const vatLines = [
      { vatRate: '19', grossAmount: 1190, vatAmount: 190 },
      { vatRate: '7', grossAmount: 1190, vatAmount: 78 },
    ];

    expect(changeAmount({ vatLines }, 1001).vatLines.map((line) => line.grossAmount)).toEqual([
      501, 500,
    ]);
  });

  it('scales the withholding together with the VAT', () => {
    const vatLines = [{ vatRate: '21', grossAmount: 121000, vatAmount: 21000 }];

    const template = changeAmount(
      { grossAmount: 106000, withholdingAmount: 15000, vatLines },
      116600,
    );

    expect(template).toMatchObject({
      withholdingAmount: 16500,
      vatLines: [{ grossAmount: 133100, vatAmount: 23100 }],
    });
  });
});
