import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LabeledAction } from '@/components/buttons/LinkButton';
import { Banner } from '@/components/feedback/Banner';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { ExportSelection } from './useExportSelection';

export function ExportWarnings({ selection }: { selection: ExportSelection }): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const { period, folderIds } = selection.options;
  const { inboxCount, excludedCount } = selection.counts;

  function createReviewAction(type: 'inbox' | 'excluded', title: string): LabeledAction {
    const query = { period, folderIds, area: 'overall', figure: { type } } as const;
    return {
      label: translate('dataExport.review'),
      onPress: () => navigation.navigate('FigureReceipts', { title, query }),
    };
  }

  return (
    <>
      {inboxCount > 0 && (
        <Banner
          tone="warning"
          icon="inbox-outline"
          message={translate('dataExport.inboxWarning', { count: inboxCount })}
          action={createReviewAction('inbox', translate('navigation.tabs.Inbox'))}
        />
      )}
      {excludedCount > 0 && (
        <Banner
          tone="warning"
          message={translate('tax.report.notices.excluded', { count: excludedCount })}
          action={createReviewAction('excluded', translate('dataExport.report.problems'))}
        />
      )}
    </>
  );
}
