import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useOpenFigure } from './useOpenFigure';
import type { SummaryNotice } from '../domain/report/summaryReport';

export function NoticeBanner({ notice }: { notice: SummaryNotice }): ReactElement {
  const { translate } = useLocalizer();
  const openFigure = useOpenFigure();

  return (
    <Banner
      tone={notice.id === 'excluded' ? 'warning' : 'accent'}
      message={notice.message}
      action={{
        label: translate('summary.show'),
        onPress: () => openFigure(translate(`summary.${notice.id}.title`), notice.query),
      }}
    />
  );
}
