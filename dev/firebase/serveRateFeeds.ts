import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import type { IncomingMessage, ServerResponse } from 'node:http';

const UNITS_PER_EURO = { USD: '1.08', GBP: '0.85', CHF: '0.95', JPY: '162', PLN: '4.3' };
const RUBLES_PER_UNIT = { USD: '80,0000', EUR: '86,4000', CNY: '11,2500' };

/** Serves invented, constant rates in the formats of the ECB and the Bank of Russia. */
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
  const rows = eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) })
    .filter((day) => !isWeekend(day))
    .map((day) => format(day, 'yyyy-MM-dd'))
    .flatMap((date) =>
      Object.entries(UNITS_PER_EURO).map(([currency, rate]) => `${currency},${date},${rate}`),
    );
  return ['CURRENCY,TIME_PERIOD,OBS_VALUE', ...rows].join('\r\n');
}

function formatBankOfRussiaRates(dottedDate: string): string {
  const elements = Object.entries(RUBLES_PER_UNIT).map(
    ([currency, price]) =>
      `<Valute><CharCode>${currency}</CharCode><Nominal>1</Nominal><Value>${price}</Value></Valute>`,
  );
  return `<ValCurs Date="${dottedDate}">${elements.join('')}</ValCurs>`;
}
