import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import type { ScreenProps } from '@/core/routes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecord } from '@/infrastructure/storage/useRecords';

import { MissingReceiptScreen } from './MissingReceiptScreen';
import { ShareButton } from './ShareButton';
import { DocumentContent } from './viewer/DocumentContent';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactElement {
  const navigation = useNavigation();
  const { translate, formatDate } = useLocalizer();
  const receipt = useRecord(useServices().database.receipts, route.params.receiptId);

  if (!receipt || receipt.isPurged) return <MissingReceiptScreen onClose={navigation.goBack} />;
  return (
    <ScreenFrame
      isFullWidth
      header={
        <ScreenHeader
          title={receipt.merchant ?? translate('receipts.untitled')}
          subtitle={receipt.date === null ? undefined : formatDate(receipt.date)}
          onClose={navigation.goBack}
          actions={<ShareButton receipt={receipt} />}
        />
      }
    >
      <DocumentContent receipt={receipt} />
    </ScreenFrame>
  );
}
