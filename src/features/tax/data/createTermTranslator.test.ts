import { createLocalizer } from '@/infrastructure/localization/createLocalizer';

import { createTermTranslator } from './createTermTranslator';

describe('createTermTranslator', () => {
  it('adds the native term in another interface language', () => {
    const translateTerm = createTermTranslator(createLocalizer('en', 'DE').translate, 'DE');

    expect(translateTerm('tax.inputVat')).toEqual({ text: 'Input VAT', nativeText: 'Vorsteuer' });
  });

  it('omits a native term that would repeat the text', () => {
    const translateTerm = createTermTranslator(createLocalizer('de', 'DE').translate, 'DE');

    expect(translateTerm('tax.inputVat')).toEqual({ text: 'Vorsteuer', nativeText: null });
  });
});
