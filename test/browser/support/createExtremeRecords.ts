import { MAX_FOLDER_NAME_LENGTH } from '@/core/records/folder';
import type { Receipt } from '@/core/records/receipt';
import type { DatabaseChanges } from '@/infrastructure/storage/openDatabase';

import type { StoredRecords } from '../../../dev/server/demo/createSeeder';

const NAME_SUFFIX = ' Grundstücksverwaltungsgesellschaft mbH & Co. Niederlassung Süd';
const AMOUNT_FACTOR = 431;

function enlargeReceipt(receipt: Receipt): Receipt {
  return {
    ...receipt,
    merchant: receipt.merchant && receipt.merchant + NAME_SUFFIX,
    grossAmount: receipt.grossAmount && receipt.grossAmount * AMOUNT_FACTOR,
    baseAmount: receipt.baseAmount && receipt.baseAmount * AMOUNT_FACTOR,
    vatLines: receipt.vatLines.map((line) => ({
      ...line,
      grossAmount: line.grossAmount * AMOUNT_FACTOR,
      vatAmount: line.vatAmount * AMOUNT_FACTOR,
    })),
  };
}

/** Returns the same records with long names and large amounts, for checking layouts. */
export function createExtremeRecords({ folders, receipts, trips }: StoredRecords): DatabaseChanges {
  return {
    folders: folders.map((folder) => ({
      ...folder,
      name: (folder.name + NAME_SUFFIX).slice(0, MAX_FOLDER_NAME_LENGTH),
    })),
    receipts: receipts.map(enlargeReceipt),
    trips: trips.map((trip) => ({
      ...trip,
      to: trip.to + NAME_SUFFIX,
      purpose: trip.purpose + NAME_SUFFIX,
    })),
  };
}
