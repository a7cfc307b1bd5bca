import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { isInTrash } from '@/features/receipts/domain/trash';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecords } from '@/infrastructure/storage/useRecords';

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  const { translate, formatNumber } = useLocalizer();
  const receipts = useRecords(useServices().database.receipts);
  const deletedCount = receipts.filter(isInTrash).length;

  return (
    <>
      <SectionHeader title={translate('settings.sections.data')} />
      <ListGroup>
        <ListRow
          isCompact
          hasChevron
          icon="repeat"
          title={translate('settings.rows.recurringEntries')}
          onPress={() => navigation.navigate('RecurringEntries')}
        />
        <ListRow
          isCompact
          hasChevron
          icon="trash-can-outline"
          title={translate('receiptList.trash.title')}
          value={deletedCount > 0 ? formatNumber(deletedCount) : undefined}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <ListRow
          isCompact
          hasChevron
          icon="database-check-outline"
          title={translate('dataCheck.title')}
          onPress={() => navigation.navigate('DataCheck')}
        />
      </ListGroup>
    </>
  );
}
