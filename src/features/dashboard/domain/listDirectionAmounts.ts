import type { MinorUnits } from '@/core/money';
import type { Direction } from '@/core/records/fields';
import type { Balance } from '@/features/summary/domain/balance';
import type { TranslationKey } from '@/infrastructure/localization/translations';

interface DirectionAmount {
  direction: Direction;
  labelKey: TranslationKey;
  amount: MinorUnits;
}

export function listDirectionAmounts({ income, expenses }: Balance): DirectionAmount[] {
  return [
    { direction: 'income', labelKey: 'tax.terms.income', amount: income },
    { direction: 'expense', labelKey: 'tax.terms.expenses', amount: expenses },
  ];
}
