import { convertToMajorUnits } from '@/core/money';
import { normalizeText } from '@/core/normalizeText';
import type { Receipt } from '@/core/records/receipt';

export interface SearchEntry {
  receipt: Receipt;
  ocrText: string;
  folderName: string;
  /** The merchant, note, document number, folder name and recognized text, normalized. */
  searchText: string;
  /** The unsigned total, such as `1234.50`. */
  amountText: string;
}

export function createSearchEntry(receipt: Receipt, ocrText: string, folderName = ''): SearchEntry {
  const { merchant, note, documentNumber, grossAmount, currency } = receipt;
  return {
    receipt,
    ocrText,
    folderName,
    searchText: normalizeText([merchant, note, documentNumber, folderName, ocrText].join('\n')),
    amountText: grossAmount === null ? '' : convertToMajorUnits(Math.abs(grossAmount), currency),
  };
}
