import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { joinLabels } from '@/core/joinLabels';
import type { ScreenProps } from '@/core/routes';
import { useFolder } from '@/features/folders/presentation/useFolder';
import { MonthlyReceiptListScreen } from '@/features/receipt-list/presentation/MonthlyReceiptListScreen';
import { SelectButton } from '@/features/receipt-list/presentation/selection/SelectButton';
import { useReceiptSelection } from '@/features/receipt-list/presentation/selection/useReceiptSelection';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FigureTotal } from './FigureTotal';
import { getAreaNameKey } from './getAreaNameKey';
import { useFigureSource } from './useFigureSource';
import { getResultDate } from '../domain/figureRules';
import { listFigureReceipts } from '../domain/listFigureReceipts';
import { formatPeriod } from '../domain/report/formatPeriod';

export function FigureReceiptsScreen({ route }: ScreenProps<'FigureReceipts'>): ReactElement {
  const { title, query } = route.params;
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const source = useFigureSource();
  const folder = useFolder(query.folderIds?.[0] ?? null);
  const entries = listFigureReceipts(source, query);
  const selection = useReceiptSelection(entries.map((entry) => entry.receipt));

  const { translate } = localizer;
  const { hasPaymentDate } = COUNTRY_PROFILES[source.taxSettings.jurisdiction.taxCountry];
  const isGroupedByPaymentDate = hasPaymentDate && query.figure.type !== 'vat';
  const isFolderNameShown =
    folder !== null && query.folderIds?.length === 1 && folder.name !== title;
  const scopeName = isFolderNameShown ? folder.name : translate(getAreaNameKey(query.area));

  return (
    <MonthlyReceiptListScreen
      header={
        <ScreenHeader
          title={title}
          subtitle={joinLabels(formatPeriod(query.period, localizer), scopeName)}
          onBack={navigation.goBack}
          actions={<SelectButton selection={selection} isCompact />}
        />
      }
      selection={selection}
      entries={entries}
      getDate={(receipt) => getResultDate(receipt, isGroupedByPaymentDate)}
      ListHeaderComponent={<FigureTotal source={source} query={query} entries={entries} />}
      emptyState={
        <EmptyState
          illustration="folder"
          title={translate('summary.emptyFigure.title')}
          message={translate('summary.emptyFigure.message')}
        />
      }
    />
  );
}
