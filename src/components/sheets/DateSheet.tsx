import type { ReactElement } from 'react';

import type { CalendarDate } from '@/core/calendarDate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { ModalSheet, type SheetVisibilityProps } from './ModalSheet';
import { ActionButton } from '../buttons/ActionButton';

interface DateSheetProps extends SheetVisibilityProps {
  title: string;
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onConfirm: (date: CalendarDate) => void;
}

/** Stays open after a selection, because the inline calendar also reports month and year changes. */
export function DateSheet({
  isVisible,
  title,
  date,
  onChange,
  onConfirm,
  onClose,
}: DateSheetProps): ReactElement {
  const { DatePicker } = useServices();
  const { translate } = useLocalizer();

  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={<ActionButton label={translate('common.done')} onPress={() => onConfirm(date)} />}
    >
      <DatePicker value={date} onSelect={onChange} onCancel={onClose} />
    </ModalSheet>
  );
}
