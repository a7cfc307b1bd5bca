import { convertToMajorUnits, type DecimalString } from '@/core/money';
import { getGermanVatRates } from '@/features/tax/domain/vatRates';

import type { SampleDocument } from './createSampleDocument';

function createGermanPayload({
  date,
  documentNumber,
  grossAmount,
  vatLines,
}: SampleDocument): string {
  function getRateTotal(vatRate: DecimalString): DecimalString {
    const vatLine = vatLines.find((line) => line.vatRate === vatRate);
    return convertToMajorUnits(vatLine?.grossAmount ?? 0, 'EUR');
  }

  const { standard, reduced } = getGermanVatRates(date);
  const rateTotals = `${getRateTotal(standard)}_${getRateTotal(reduced)}_0.00_0.00_0.00`;
  const processData = `Beleg^${rateTotals}^${convertToMajorUnits(grossAmount, 'EUR')}:Unbar`;
  const time = `${date}T13:32:00.000Z`;
  const signature = 'ecdsa-plain-SHA256;unixTime;c2FtcGxl;c2FtcGxl';
  return `V0;K1;Kassenbeleg-V1;${processData};${documentNumber};1;${time};${time};${signature}`;
}

function createRussianPayload({ date, documentNumber, grossAmount }: SampleDocument): string {
  const time = `${date.replaceAll('-', '')}T1432`;
  const total = convertToMajorUnits(grossAmount, 'RUB');
  return `t=${time}&s=${total}&fn=9999000000000001&i=${documentNumber}&fp=1234567890&n=1`;
}

/** Returns null for a country whose till receipts have no fiscal QR code. */
export function createFiscalQrPayload(sample: SampleDocument): string | null {
  if (sample.printCountry === 'DE') return createGermanPayload(sample);
  return sample.printCountry === 'RU' ? createRussianPayload(sample) : null;
}
