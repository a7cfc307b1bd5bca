import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { FigureScope } from '@/core/figureQuery';
import { useOpenFigure } from '@/features/summary/presentation/useOpenFigure';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

interface InboxWarningProps {
  scope: FigureScope;
  receiptCount: number;
}

export function InboxWarning({ scope, receiptCount }: InboxWarningProps): ReactElement | null {
  const { translate } = useLocalizer();
  const openFigure = useOpenFigure();
  if (receiptCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="inbox-outline"
      message={translate('dataExport.inboxWarning', { count: receiptCount })}
      action={{
        label: translate('dataExport.review'),
        onPress: () =>
          openFigure(translate('navigation.tabs.Inbox'), { ...scope, figure: { type: 'inbox' } }),
      }}
    />
  );
}
