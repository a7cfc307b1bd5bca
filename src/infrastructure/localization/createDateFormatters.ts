import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ru } from 'date-fns/locale/ru';
import upperFirst from 'lodash/upperFirst';

import { type CalendarDate, convertToLocalDate } from '@/core/calendarDate';
import type { Language, TaxCountry } from '@/core/records/fields';

const MONTH_PATTERNS = { narrow: 'LLLLL', short: 'LLL', long: 'LLLL' };

export interface DateFormatters {
  /** The BCP 47 tag of the date formats, for native date pickers. */
  dateLocaleTag: string;
  /** `16 Dec 2026` */
  formatDate(date: CalendarDate): string;
  /** `16 Dec` */
  formatDayAndMonth(date: CalendarDate): string;
  /** `Wed` */
  formatWeekday(date: CalendarDate): string;
  /** `D`, `Dec` or `December` for `monthIndex` 11. */
  formatMonth(monthIndex: number, width: keyof typeof MONTH_PATTERNS): string;
  /** `08:12`, in the device's time zone. */
  formatTime(timestamp: number): string;
}

interface DateConventions {
  locale: Locale;
  datePattern: string;
  dayAndMonthPattern: string;
}

const CONVENTIONS: Record<Language | 'en-US', DateConventions> = {
  de: { locale: de, datePattern: 'd. MMM yyyy', dayAndMonthPattern: 'd. MMM' },
  en: { locale: enGB, datePattern: 'd MMM yyyy', dayAndMonthPattern: 'd MMM' },
  'en-US': { locale: enUS, datePattern: 'MMM d, yyyy', dayAndMonthPattern: 'MMM d' },
  es: { locale: es, datePattern: 'd MMM yyyy', dayAndMonthPattern: 'd MMM' },
  ru: { locale: ru, datePattern: 'd MMM yyyy', dayAndMonthPattern: 'd MMM' },
};

export function createDateFormatters(language: Language, taxCountry: TaxCountry): DateFormatters {
  const isUsEnglish = language === 'en' && taxCountry === 'US';
  const { locale, datePattern, dayAndMonthPattern } = CONVENTIONS[isUsEnglish ? 'en-US' : language];
  const weekdayPattern = language === 'ru' ? 'cccccc' : 'ccc';

  return {
    dateLocaleTag: locale.code,
    formatDate: (date) => format(convertToLocalDate(date), datePattern, { locale }),
    formatDayAndMonth: (date) => format(convertToLocalDate(date), dayAndMonthPattern, { locale }),
    formatWeekday: (date) => format(convertToLocalDate(date), weekdayPattern, { locale }),
    formatMonth: (monthIndex, width) =>
      upperFirst(format(new Date(2000, monthIndex), MONTH_PATTERNS[width], { locale })),
    formatTime: (timestamp) => format(timestamp, 'p', { locale }),
  };
}
