import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { hasUnreadableRecords } from '../data/hasUnreadableRecords';

export function IncompleteExportBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { database } = useServices();
  const { translate } = useLocalizer();
  const [isIncomplete] = useState(() => hasUnreadableRecords(database));
  if (!isIncomplete) return null;

  return (
    <Banner
      tone="error"
      icon="database-alert-outline"
      title={translate('dataExport.incomplete.title')}
      message={translate('dataExport.incomplete.message')}
      action={{
        label: translate('dataCheck.title'),
        onPress: () => navigation.navigate('DataCheck'),
      }}
    />
  );
}
