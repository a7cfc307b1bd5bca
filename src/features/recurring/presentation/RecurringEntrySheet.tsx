import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { FormInputField } from '@/components/forms/FormInputField';
import { useSheetForm } from '@/components/forms/useSheetForm';
import { useToast } from '@/components/overlays/useToast';
import { ModalSheet, type SheetVisibilityProps } from '@/components/sheets/ModalSheet';
import { joinLabels } from '@/core/joinLabels';
import { convertToMajorUnits, type MinorUnits } from '@/core/money';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { useFolder } from '@/features/folders/presentation/useFolder';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useToday } from '@/infrastructure/services/useToday';

import { EndRecurrenceSheet } from './EndRecurrenceSheet';
import { changeRecurringAmount } from '../data/editRecurrence';
import { createAmountFormSchema } from '../domain/createAmountFormSchema';
import { getNextOccurrenceDate } from '../domain/schedule';

function AmountHint({ entry }: { entry: RecurringEntry }): ReactElement {
  const { translate, formatDate } = useLocalizer();
  const date = formatDate(getNextOccurrenceDate(entry, useToday()));
  const hint = translate('recurring.amount.hint', { date });
  const hasTaxes = entry.template.vatLines.length > 0 || entry.template.withholdingAmount !== null;

  return <Banner message={hasTaxes ? `${hint} ${translate('recurring.amount.taxHint')}` : hint} />;
}

/** Changes the amount of future occurrences, or ends the entry. */
export function RecurringEntrySheet({
  entry,
  isVisible,
  onClose,
}: SheetVisibilityProps & { entry: RecurringEntry }): ReactElement {
  const services = useServices();
  const { translate, formatPlainDecimal, groupSeparator } = useLocalizer();
  const { showSuccess } = useToast();
  const [isEndSheetVisible, setIsEndSheetVisible] = useState(false);
  const { merchant, currency, grossAmount, folderId } = entry.template;
  const name = merchant ?? translate('receipts.untitled');
  const folderName = useFolder(folderId)?.name ?? translate('navigation.tabs.Inbox');
  const amountText = formatPlainDecimal(convertToMajorUnits(grossAmount ?? 0, currency));

  const { control, isSaving, submitForm, requestClose, discardSheet } = useSheetForm({
    isVisible,
    onClose,
    defaultValues: { grossAmount: amountText },
    resolver: zodResolver(createAmountFormSchema(currency, groupSeparator)),
    async saveValues(values: { grossAmount: MinorUnits }) {
      if (values.grossAmount === grossAmount) return;
      await changeRecurringAmount(services, entry.id, values.grossAmount);
      showSuccess(translate('recurring.amount.saved'));
    },
  });

  const footer = (
    <>
      <ActionButton label={translate('common.save')} isLoading={isSaving} onPress={submitForm} />
      <ActionButton
        variant="destructive"
        label={translate('recurring.end.action')}
        onPress={() => setIsEndSheetVisible(true)}
      />
    </>
  );

  return (
    <>
      <ModalSheet
        isVisible={isVisible}
        onClose={requestClose}
        title={name}
        subtitle={joinLabels(translate(`recurring.intervals.${entry.interval}`), folderName)}
        footer={footer}
      >
        <FormInputField
          isEmphasized
          control={control}
          name="grossAmount"
          formatError={() => translate('recurring.amount.invalid', { example: amountText })}
          label={translate('recurring.amount.label')}
          suffix={currency}
          inputMode="decimal"
        />
        <AmountHint entry={entry} />
      </ModalSheet>
      <EndRecurrenceSheet
        isVisible={isEndSheetVisible}
        entryId={entry.id}
        name={name}
        onClose={() => setIsEndSheetVisible(false)}
        onEnded={onClose}
      />
      {discardSheet}
    </>
  );
}
