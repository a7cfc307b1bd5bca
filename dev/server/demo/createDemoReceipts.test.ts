import { TAX_COUNTRIES, type TaxCountry } from '@/core/records/fields';
import { type Receipt, receiptSchema } from '@/core/records/receipt';
import { createDefaultFolders } from '@/features/folders/domain/defaultFolders';
import { isRateMissing } from '@/features/receipts/domain/conversion';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';

import { createDemoReceipts } from './createDemoReceipts';
import { getDemoJurisdiction } from '../../getDemoJurisdiction';

function createReceipts(taxCountry: TaxCountry): Receipt[] {
  const jurisdiction = getDemoJurisdiction(taxCountry);
  const folders = createDefaultFolders(jurisdiction, (key) => key);
  const context = { jurisdiction, folders, chargesVat: true, today: '2027-01-08' };
  return createDemoReceipts(context).map(({ receipt }) => receipt);
}

describe.each(TAX_COUNTRIES)('the demo receipts of %s', (taxCountry) => {
  const receipts = createReceipts(taxCountry);

  it('match the receipt schema', () => {
    expect(receiptSchema.array().safeParse(receipts).error).toBeUndefined();
  });

  it('each have a category of that country', () => {
    expect(receipts.filter((receipt) => receipt.category === null)).toEqual([]);
  });

  it('lack exactly one exchange rate', () => {
    const { currency } = COUNTRY_PROFILES[taxCountry];

    expect(receipts.filter((receipt) => isRateMissing(receipt, currency))).toHaveLength(1);
  });
});
