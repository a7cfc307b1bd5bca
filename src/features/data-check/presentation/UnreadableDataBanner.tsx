import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/feedback/Banner';
import { ScreenNotice } from '@/components/screen/ScreenNotice';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { countUnreadablePartitions } from '@/infrastructure/storage/countUnreadablePartitions';

export function UnreadableDataBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { database } = useServices();
  const { translate } = useLocalizer();
  // receiptTexts is the only table that loads after the launch.
  const partitionCount = useStore(database.receiptTexts.store, () =>
    countUnreadablePartitions(database),
  );
  if (partitionCount === 0) return null;

  return (
    <ScreenNotice>
      <Banner
        tone="error"
        icon="database-alert-outline"
        title={translate('dataCheck.unreadable.title')}
        message={translate('dataCheck.unreadable.message')}
        action={{
          label: translate('dataCheck.unreadable.action'),
          onPress: () => navigation.navigate('DataCheck'),
        }}
      />
    </ScreenNotice>
  );
}
