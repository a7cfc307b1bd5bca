import pickBy from 'lodash/pickBy';

import { createTaxSettings } from '@test/factories/records';

import { getApplicableDetails } from './getApplicableDetails';

it.each([
  ['DE', 'business', 'expense', ['hasPaymentDate', 'hasBusinessShare', 'hasVatDeduction']],
  ['DE', 'private', 'expense', ['hasPaymentDate']],
  ['ES', 'business', 'income', ['hasWithholding']],
  ['ES', 'private', 'expense', []],
  ['US', 'business', 'expense', ['hasPaymentDate', 'hasBusinessShare']],
] as const)('in %s, a %s %s has %j', (taxCountry, area, direction, expected) => {
  const details = getApplicableDetails(
    { area, direction, date: '2026-08-16', withholdingAmount: null },
    createTaxSettings({ jurisdiction: { taxCountry, ruRegime: null } }),
  );

  expect(Object.keys(pickBy(details))).toEqual(expected);
});
