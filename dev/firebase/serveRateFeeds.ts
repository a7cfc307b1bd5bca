import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { CURRENCY_CODES } from '@/core/currencies';

import { getStandInRate } from '../standIns/getStandInRate';

/** Serves the stand-in rates in the formats of the ECB and the Bank of Russia. */
export function serveRateFeeds(request: IncomingMessage, response: ServerResponse): void {
  const { pathname, searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
  const { startPeriod, endPeriod, date_req: dottedDate } = Object.fromEntries(searchParams);

  if (pathname.startsWith('/service/data/EXR/') && startPeriod && endPeriod) {
    response.end(formatEcbRates(startPeriod, endPeriod));
  } else if (pathname === '/scripts/XML_daily.asp' && dottedDate) {
    response.end(formatBankOfRussiaRates(dottedDate));
  } else {
    response.writeHead(404).end();
  }
}

function formatEcbRates(startDate: string, endDate: string): string {
  const workingDates = eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) })
    .filter((day) => !isWeekend(day))
    .map((day) => format(day, 'yyyy-MM-dd'));
  const rows = workingDates.flatMap((date) =>
    CURRENCY_CODES.flatMap((currency) => {
      const rate = getStandInRate({ date, currency, baseCurrency: 'EUR' });
      return rate ? `${currency},${date},${rate}` : [];
    }),
  );
  return ['CURRENCY,TIME_PERIOD,OBS_VALUE', ...rows].join('\r\n');
}

function formatBankOfRussiaRates(dottedDate: string): string {
  const date = dottedDate.split('.').reverse().join('-');
  const elements = CURRENCY_CODES.flatMap((currency) => {
    const rate = getStandInRate({ date, currency: 'RUB', baseCurrency: currency });
    if (!rate) return [];
    const price = rate.replace('.', ',');
    return `<Valute><CharCode>${currency}</CharCode><Nominal>1</Nominal><Value>${price}</Value></Valute>`;
  });
  return `<ValCurs Date="${dottedDate}">${elements.join('')}</ValCurs>`;
}
