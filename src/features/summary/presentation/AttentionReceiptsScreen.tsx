import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import type { ScreenProps } from '@/core/routes';
import { MonthlyReceiptListScreen } from '@/features/receipt-list/presentation/MonthlyReceiptListScreen';
import { SelectButton } from '@/features/receipt-list/presentation/selection/SelectButton';
import { useReceiptSelection } from '@/features/receipt-list/presentation/selection/useReceiptSelection';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useFigureSource } from './useFigureSource';
import { groupByAttentionReason } from '../domain/groupByAttentionReason';

export function AttentionReceiptsScreen({ route }: ScreenProps<'AttentionReceipts'>): ReactElement {
  const { reason } = route.params;
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const source = useFigureSource();
  const receipts = groupByAttentionReason(source.receipts, source.taxSettings.baseCurrency)[reason];
  const selection = useReceiptSelection(receipts);

  return (
    <MonthlyReceiptListScreen
      header={
        <ScreenHeader
          title={translate(`summary.attention.${reason}.title`)}
          subtitle={translate('common.receiptCount', { count: receipts.length })}
          onBack={navigation.goBack}
          actions={<SelectButton selection={selection} isCompact />}
        />
      }
      selection={selection}
      entries={receipts.map((receipt) => ({ receipt, amount: null }))}
      ListHeaderComponent={<Banner message={translate(`summary.attention.${reason}.message`)} />}
      emptyState={
        <EmptyState
          illustration="inbox"
          title={translate('summary.attention.resolved.title')}
          message={translate('summary.attention.resolved.message')}
        >
          <ActionButton label={translate('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      }
    />
  );
}
