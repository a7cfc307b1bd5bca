import type { Figure, FigureScope } from '@/core/figureQuery';
import type { IconName } from '@/core/iconName';
import type { MinorUnits } from '@/core/money';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';
import type { TranslationKey } from '@/infrastructure/localization/translations';

import type { SummaryLabel, SummaryLine } from './summaryReport';
import type { Totals } from '../calculateTotals';
import type { FigureSource } from '../figureSource';

export interface ReportContext extends FigureSource {
  /** The result of `calculateTotals` for `scope`. */
  totals: Totals;
  scope: FigureScope;
  localizer: Localizer;
  translateTerm: (key: TranslationKey) => SummaryLabel;
}

interface LineDefinition {
  labelKey: TranslationKey;
  icon: IconName;
  amount: MinorUnits;
  figure: Figure | null;
  detail?: string;
}

export function createLine(context: ReportContext, definition: LineDefinition): SummaryLine {
  const { labelKey, icon, amount, figure, detail = null } = definition;
  return {
    id: labelKey,
    label: context.translateTerm(labelKey),
    detail,
    icon,
    amount,
    currency: context.totals.currency,
    query: figure && { ...context.scope, figure },
  };
}

/** For a text that is no tax term, and so has no native form. */
export function createPlainLabel(text: string): SummaryLabel {
  return { text, nativeText: null };
}
