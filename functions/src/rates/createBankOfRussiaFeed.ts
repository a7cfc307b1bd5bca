import Big from 'big.js';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import type { FeedQuery, FeedQuote, RateFeed } from './rateFeed';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (tagName) => tagName === 'Valute',
});

const commaDecimalSchema = z.string().transform((text) => text.replace(',', '.'));
const dottedDateSchema = z
  .string()
  .transform((text) => text.split('.').reverse().join('-'))
  .pipe(z.iso.date());

/** `Nominal` units of `CharCode` cost `Value` rubles. */
const priceSchema = z.object({
  CharCode: z.string(),
  Nominal: z.string(),
  Value: commaDecimalSchema,
});
const priceListSchema = z.object({
  Date: dottedDateSchema,
  Valute: z.array(priceSchema).default([]),
});
type PriceList = z.infer<typeof priceListSchema>;

const RUBLE_PRICE = { CharCode: 'RUB', Nominal: '1', Value: '1' };

/** Reads the official ruble rates that are in effect on a date. */
export function createBankOfRussiaFeed(origin: string): RateFeed {
  return {
    async fetchQuote(query, signal) {
      const dottedDate = query.date.split('-').reverse().join('.');
      const url = `${origin}/scripts/XML_daily.asp?date_req=${dottedDate}`;
      const response = await fetch(url, { signal });
      if (!response.ok) {
        throw new Error(`The Bank of Russia returned status ${response.status}`);
      }

      const xml = new TextDecoder('windows-1251').decode(await response.arrayBuffer());
      return findQuote(priceListSchema.parse(xmlParser.parse(xml).ValCurs), query);
    },
  };
}

function findQuote(priceList: PriceList, query: FeedQuery): FeedQuote | null {
  const prices = [RUBLE_PRICE, ...priceList.Valute];
  const price = prices.find(({ CharCode }) => CharCode === query.currency);
  const basePrice = prices.find(({ CharCode }) => CharCode === query.baseCurrency);
  if (!price || !basePrice) return null;
  // Both amounts cost price.Value × basePrice.Value rubles.
  return {
    date: priceList.Date,
    amount: new Big(price.Nominal).times(basePrice.Value),
    baseAmount: new Big(basePrice.Nominal).times(price.Value),
  };
}
