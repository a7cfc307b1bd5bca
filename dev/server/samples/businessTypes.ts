import type { MinorUnits } from '@/core/money';

export type VatClass = 'standard' | 'reduced' | 'exempt';

interface BusinessType {
  layout: 'tillReceipt' | 'invoice';
  /** Each item's typical gross price in cents. */
  items: [price: MinorUnits, vatClass: VatClass][];
}

function createTillReceiptType(...items: BusinessType['items']): BusinessType {
  return { layout: 'tillReceipt', items };
}

function createInvoiceType(price: MinorUnits, vatClass: VatClass): BusinessType {
  return { layout: 'invoice', items: [[price, vatClass]] };
}

/** Each country has one invented business of each type. */
export const BUSINESS_TYPES = {
  stationery: createTillReceiptType([1290, 'standard'], [1090, 'standard'], [3210, 'reduced']),
  groceries: createTillReceiptType(
    [1284, 'reduced'],
    [1598, 'reduced'],
    [2147, 'reduced'],
    [1395, 'standard'],
  ),
  restaurant: createTillReceiptType([4380, 'reduced'], [1140, 'standard']),
  hardware: createTillReceiptType([5990, 'standard'], [1249, 'standard'], [1198, 'standard']),
  pharmacy: createTillReceiptType([1895, 'standard'], [749, 'standard']),
  electronics: createTillReceiptType([32900, 'standard'], [1990, 'standard']),
  taxi: createTillReceiptType([2740, 'reduced']),
  rail: createInvoiceType(6420, 'reduced'),
  mainClient: createInvoiceType(285_600, 'standard'),
  secondClient: createInvoiceType(190_400, 'standard'),
  appStore: createInvoiceType(41_250, 'exempt'),
  phone: createInvoiceType(4499, 'standard'),
  coworking: createInvoiceType(41_650, 'standard'),
  tenant: createInvoiceType(98_000, 'exempt'),
  energy: createInvoiceType(11_800, 'standard'),
  roofer: createInvoiceType(39_270, 'standard'),
  hosting: createInvoiceType(4900, 'exempt'),
  hotel: createInvoiceType(184_000, 'exempt'),
};

export type BusinessTypeName = keyof typeof BUSINESS_TYPES;
