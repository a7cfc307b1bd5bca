import type { Period } from '@/core/figureQuery';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

/** Returns `2026`, `Q2 2026`, `Through Q2 2026` or `May 2026`. */
export function formatPeriod(period: Period, { translate, formatMonth }: Localizer): string {
  switch (period.type) {
    case 'year':
      return String(period.year);
    case 'quarter':
    case 'yearToDate':
      return translate(`tax.report.${period.type}`, { quarter: period.quarter, year: period.year });
    case 'month':
      return `${formatMonth(period.monthIndex, 'long')} ${period.year}`;
  }
}
