import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export function MissingReceiptScreen({ onClose }: { onClose?: () => void }): ReactElement {
  const { translate } = useLocalizer();

  return (
    <ScrollScreen header={<ScreenHeader onClose={onClose} />}>
      <EmptyState
        illustration="search"
        title={translate('editor.missing.title')}
        message={translate('editor.missing.message')}
      />
    </ScrollScreen>
  );
}
