import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

import type { Receipt } from '@/core/records/receipt';
import { createBlankReceiptText } from '@/core/records/receiptText';
import { useFolder } from '@/features/folders/presentation/useFolder';
import { createMerchantHistory } from '@/features/receipts/domain/createMerchantHistory';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecord } from '@/infrastructure/storage/useRecords';

import type { Editor, ValuesEdit } from './useEditor';
import { createAmountCodec } from '../../domain/amountText';
import { applyFilingSuggestion, chooseFolder } from '../../domain/filingEdits';
import { listChangedFields, mergeFormValues } from '../../domain/mergeFormValues';
import { createReceiptFormSchema } from '../../domain/receiptFormSchema';
import {
  createFormValues,
  type ReceiptFormValues,
  type SubmittedValues,
} from '../../domain/receiptFormValues';
import { updateVatDeduction } from '../../domain/updateVatDeduction';
import { recalculateVatLines } from '../../domain/vatLineEdits';

export type ReceiptForm = UseFormReturn<ReceiptFormValues, unknown, SubmittedValues>;

/** Creates the form for `receipt`. A later version of `receipt` fills only the unedited fields. */
export function useReceiptForm(
  receipt: Receipt,
  preselectedFolderId: string | null,
): { form: ReceiptForm; editor: Editor } {
  const { database } = useServices();
  const localizer = useLocalizer();
  const { baseCurrency, jurisdiction } = useTaxSettings();
  const preselectedFolder = useFolder(preselectedFolderId);
  const storedText = useRecord(database.receiptTexts, receipt.id);
  const [merchantHistory] = useState(() =>
    createMerchantHistory(receipt.status === 'inbox' ? database.receipts.getRecords() : []),
  );

  function createInitialValues(): ReceiptFormValues {
    const storedValues = createFormValues(receipt, baseCurrency, localizer);
    const suggestion = merchantHistory.findSuggestion(receipt.merchant);
    const values = applyFilingSuggestion(storedValues, suggestion, receipt);
    return preselectedFolder ? chooseFolder(values, preselectedFolder, jurisdiction) : values;
  }

  const resolveValues: Resolver<ReceiptFormValues, unknown, SubmittedValues> = (
    values,
    ...rest
  ) => {
    const schema = createReceiptFormSchema({
      amountCodec: createAmountCodec(values.currency, localizer),
      baseCurrency,
      isTotalRequired: receipt.fileHash === null,
    });
    return zodResolver(schema)(values, ...rest);
  };

  const [defaultValues] = useState(createInitialValues);
  const form = useForm({ defaultValues, resolver: resolveValues });
  const initialValuesRef = useRef(defaultValues);

  function replaceValues(values: ReceiptFormValues): void {
    const nextValues = recalculateVatLines(values, localizer);
    for (const name of listChangedFields(form.getValues(), nextValues)) {
      const shouldValidate = form.getFieldState(name).invalid;
      form.setValue(name, nextValues[name], { shouldDirty: true, shouldValidate });
    }
  }

  function editValues(edit: ValuesEdit): void {
    const values = form.getValues();
    replaceValues(updateVatDeduction(values, edit(values), jurisdiction.taxCountry));
  }

  const mergeReceipt = useEffectEvent(() => {
    const initialValues = initialValuesRef.current;
    const incomingValues = createInitialValues();
    if (listChangedFields(initialValues, incomingValues).length === 0) return;

    const values = form.getValues();
    initialValuesRef.current = incomingValues;
    form.reset(incomingValues, { keepFieldsRef: true });
    replaceValues(mergeFormValues({ initialValues, values, incomingValues }, localizer));
  });
  useEffect(() => mergeReceipt(), [receipt, baseCurrency]);

  const receiptText = storedText ?? createBlankReceiptText(receipt.id);
  return {
    form,
    editor: { receipt, receiptText, merchantHistory, control: form.control, editValues },
  };
}
