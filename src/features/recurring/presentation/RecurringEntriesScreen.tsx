import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListGroup } from '@/components/lists/ListGroup';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { AppText } from '@/components/text/AppText';
import type { RecurringEntry } from '@/core/records/recurringEntry';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useToday } from '@/infrastructure/services/useToday';
import { useRecord, useRecords } from '@/infrastructure/storage/useRecords';

import { RecurringEntryRow } from './RecurringEntryRow';
import { RecurringEntrySheet } from './RecurringEntrySheet';
import { groupEntries } from '../domain/groupEntries';

interface EntrySectionProps {
  title: string;
  entries: readonly RecurringEntry[];
  onOpen?: (entryId: string) => void;
}

function EntrySection({ title, entries, onOpen }: EntrySectionProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {entries.map((entry) => (
          <RecurringEntryRow
            key={entry.id}
            entry={entry}
            onPress={onOpen && (() => onOpen(entry.id))}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function RecurringEntriesScreen(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { recurringEntries } = useServices().database;
  const { running, ended } = groupEntries(useRecords(recurringEntries), useToday());
  const [openedEntryId, setOpenedEntryId] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openedEntry = useRecord(recurringEntries, openedEntryId);
  const isEmpty = running.length + ended.length === 0;
  const newEntryAction = {
    label: translate('recurring.newEntry'),
    onPress: () => navigation.navigate('ReceiptEditor', {}),
  };

  function openEntry(entryId: string): void {
    setOpenedEntryId(entryId);
    setIsSheetVisible(true);
  }

  const header = (
    <ScreenHeader
      title={translate('settings.rows.recurringEntries')}
      onBack={navigation.goBack}
      actions={!isEmpty && <IconButton icon="plus" {...newEntryAction} />}
    />
  );

  if (isEmpty) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration="receipts"
          title={translate('recurring.empty.title')}
          message={translate('recurring.empty.message')}
        >
          <ActionButton icon="plus" {...newEntryAction} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <EntrySection
        title={translate('recurring.sections.running')}
        entries={running}
        onOpen={openEntry}
      />
      <EntrySection title={translate('recurring.sections.ended')} entries={ended} />
      <AppText variant="caption" color="textSecondary" style={{ padding: 4 }}>
        {translate('recurring.creationHint')}
      </AppText>
      {openedEntry && (
        <RecurringEntrySheet
          entry={openedEntry}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </ScrollScreen>
  );
}
