import { subDays } from 'date-fns/subDays';

import { type CalendarDate, convertToLocalDate, getLocalCalendarDate } from '@/core/calendarDate';
import { createDeterministicId } from '@/core/records/createDeterministicId';
import type { Folder } from '@/core/records/folder';
import { createBlankReceipt, type Receipt } from '@/core/records/receipt';
import type { Jurisdiction } from '@/core/records/taxSetting';
import { applyRate } from '@/features/receipts/domain/conversion';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { listCategories } from '@/features/tax/domain/listCategories';

import { DEMO_INBOX, DEMO_SERIES } from './demoSchedule';
import { listDemoDates } from './listDemoDates';
import { getStandInRate } from '../../standIns/getStandInRate';
import type { BusinessTypeName } from '../samples/businessTypes';
import { createSampleDocument, type SampleDocument } from '../samples/createSampleDocument';

export interface DemoContext {
  jurisdiction: Jurisdiction;
  chargesVat: boolean;
  folders: readonly Folder[];
  today: CalendarDate;
}

export interface DemoReceipt {
  receipt: Receipt;
  sample: SampleDocument;
}

function findFolder(businessType: BusinessTypeName, { folders }: DemoContext): Folder | undefined {
  return DEMO_SERIES[businessType].presetIds
    .map((presetId) => folders.find((folder) => folder.taxPreset === presetId))
    .find(Boolean);
}

/** Returns a factor from 0.6 to 1.35 that looks random and is the same on every run. */
function getPriceFactor(seed: string): number {
  return 0.6 + 0.05 * parseInt(createDeterministicId(seed).charAt(0), 16);
}

function createInboxReceipt(sample: SampleDocument, context: DemoContext): Receipt {
  const { businessType, date, merchant, documentNumber, currency, grossAmount, vatLines } = sample;
  const { direction, categoryIds } = DEMO_SERIES[businessType];
  const area = findFolder(businessType, context)?.area ?? 'private';
  const offeredIds = listCategories(context.jurisdiction, area).map(({ id }) => id);
  return {
    ...createBlankReceipt({
      id: createDeterministicId(`demo/${merchant}/${date}/${grossAmount}`),
      createdAt: convertToLocalDate(date).setHours(12),
      source: 'manual',
      currency,
    }),
    date,
    merchant,
    documentNumber,
    grossAmount,
    vatLines,
    direction,
    area,
    suggestedArea: area,
    category: categoryIds.find((id) => offeredIds.includes(id)) ?? null,
  };
}

function fileReceipt(sample: SampleDocument, folder: Folder, context: DemoContext): Receipt {
  const receipt: Receipt = {
    ...createInboxReceipt(sample, context),
    status: 'filed',
    folderId: folder.id,
  };
  const baseCurrency = COUNTRY_PROFILES[context.jurisdiction.taxCountry].currency;
  const rate = getStandInRate({ date: sample.date, currency: sample.currency, baseCurrency });
  return rate === null ? receipt : applyRate(receipt, { baseCurrency, rate, source: 'service' });
}

function createSeries(
  businessType: BusinessTypeName,
  phase: number,
  context: DemoContext,
): DemoReceipt[] {
  const { direction, yearlyCount, hasFixedPrice } = DEMO_SERIES[businessType];
  const folder = findFolder(businessType, context);
  if (!folder) return [];

  return listDemoDates(context.today, yearlyCount, phase).map((date) => {
    const sample = createSampleDocument({
      businessType,
      taxCountry: context.jurisdiction.taxCountry,
      date,
      priceFactor: hasFixedPrice ? 1 : getPriceFactor(businessType + date),
      isVatExempt: direction === 'income' && !context.chargesVat,
    });
    return { sample, receipt: fileReceipt(sample, folder, context) };
  });
}

/** Returns the filed receipts and the inbox receipts, all still without a file. */
export function createDemoReceipts(context: DemoContext): DemoReceipt[] {
  const { taxCountry } = context.jurisdiction;
  const businessTypes = Object.keys(DEMO_SERIES) as BusinessTypeName[];
  const filedReceipts = businessTypes.flatMap((businessType, index) =>
    createSeries(businessType, index / businessTypes.length, context),
  );
  const inboxReceipts = DEMO_INBOX.map(([businessType, ageInDays]) => {
    const date = getLocalCalendarDate(subDays(convertToLocalDate(context.today), ageInDays));
    const sample = createSampleDocument({ businessType, taxCountry, date });
    return { sample, receipt: createInboxReceipt(sample, context) };
  });
  return [...filedReceipts, ...inboxReceipts];
}
