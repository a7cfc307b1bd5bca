import {
  isActiveRecord,
  stampAutomaticChange,
  stampUserEdit,
  type SyncedRecord,
} from '@/core/records/syncedRecord';
import { deleteFolder } from '@/features/folders/data/deleteFolder';
import { addFolder, renameFolder } from '@/features/folders/data/saveFolder';
import { deleteReceipts } from '@/features/receipts/data/deleteReceipts';
import { moveReceipts } from '@/features/receipts/data/moveReceipts';
import { purgeReceipts } from '@/features/receipts/data/purgeReceipts';
import { getReceiptText } from '@/features/receipts/data/receiptTexts';
import { restoreReceipts } from '@/features/receipts/data/restoreReceipts';
import { isInTrash } from '@/features/receipts/domain/trash';
import { changeRecurringAmount, endRecurrence } from '@/features/recurring/data/editRecurrence';
import { updateTaxSettings } from '@/features/settings/data/taxSettingsStore';
import type { AppServices } from '@/infrastructure/services/appServices';

import { addReceiptWithFile, editNote, getReceipt } from '../support/sync/deviceReceipts';

interface OperationInput {
  /** Selects among the records that the operation applies to. Few values cause many conflicts. */
  choice: number;
  /** Differs in every step. */
  text: string;
}

type Operation = (services: AppServices, input: OperationInput) => Promise<unknown>;

/** Returns the id of the chosen record, or no id if there are no `records`. */
function chooseIds(records: readonly SyncedRecord[], choice: number): string[] {
  const index = choice % records.length;
  return records
    .map(({ id }) => id)
    .sort()
    .slice(index, index + 1);
}

function chooseActiveIds(
  table: { getRecords(): readonly SyncedRecord[] },
  choice: number,
): string[] {
  return chooseIds(table.getRecords().filter(isActiveRecord), choice);
}

function chooseTrashIds({ database }: AppServices, choice: number): string[] {
  return chooseIds(database.receipts.getRecords().filter(isInTrash), choice);
}

export const USER_OPERATIONS = {
  // Some receipts share a file.
  addReceipt: (services, { choice, text }) =>
    addReceiptWithFile({ services }, choice === 0 ? 'Shared' : text),

  async editReceipt(services, { choice, text }) {
    for (const id of chooseActiveIds(services.database.receipts, choice)) {
      await editNote({ services }, id, text);
    }
  },

  async moveReceipt(services, { choice }) {
    const receiptIds = chooseActiveIds(services.database.receipts, choice);
    for (const folderId of chooseActiveIds(services.database.folders, choice)) {
      await moveReceipts(services, { receiptIds, folderId, duplicatePolicy: 'confirm' });
    }
  },

  deleteReceipt: (services, { choice }) =>
    deleteReceipts(services, chooseActiveIds(services.database.receipts, choice)),
  restoreReceipt: (services, { choice }) =>
    restoreReceipts(services, chooseTrashIds(services, choice)),

  addFolder: (services, { text }) => addFolder(services, { name: text, area: 'business' }),

  async renameFolder(services, { choice, text }) {
    for (const id of chooseActiveIds(services.database.folders, choice)) {
      await renameFolder(services, id, text);
    }
  },

  async deleteFolder(services, { choice }) {
    for (const id of chooseActiveIds(services.database.folders, choice)) {
      await deleteFolder(services, id);
    }
  },

  editTrips: ({ database, clock }, { text }) =>
    database.saveChanges(() => ({
      trips: database.trips
        .getRecords()
        .map((trip) => stampUserEdit({ ...trip, purpose: text }, clock.getTimestamp())),
    })),

  async editRecurringEntry(services, { choice }) {
    for (const { id } of services.database.recurringEntries
      .getRecords()
      .filter(({ endDate }) => endDate === null)) {
      if (choice === 0) await endRecurrence(services, id);
      else await changeRecurringAmount(services, id, choice * 10_000);
    }
  },

  editTaxSetting: (services, { choice }) =>
    updateTaxSettings(services, { vatPeriods: [{ startYear: 2024 + choice, chargesVat: true }] }),
} satisfies Record<string, Operation>;

/** These must never supersede a user's edit on another device. */
export const AUTOMATIC_OPERATIONS = {
  purgeReceipt: (services, { choice }) => purgeReceipts(services, chooseTrashIds(services, choice)),

  storeRecognitionResult(services, { choice, text }) {
    const { database } = services;
    const ids = chooseActiveIds(database.receipts, choice);
    return database.saveChanges(() => ({
      receiptTexts: ids.map((id) => ({ ...getReceiptText(database, id), ocrText: text })),
      receipts: ids.map((id) =>
        stampAutomaticChange({ ...getReceipt({ services }, id), merchant: text }),
      ),
    }));
  },
} satisfies Record<string, Operation>;

export type OperationName = keyof typeof USER_OPERATIONS | keyof typeof AUTOMATIC_OPERATIONS;
