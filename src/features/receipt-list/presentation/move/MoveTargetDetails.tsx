import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import type { Folder } from '@/core/records/folder';
import { CategoryField } from '@/features/tax/presentation/CategoryField';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

interface MoveTargetDetailsProps {
  folder: Folder;
  /** Null keeps each receipt's category. */
  category: string | null;
  onCategoryChange: (category: string | null) => void;
}

export function MoveTargetDetails({
  folder,
  category,
  onCategoryChange,
}: MoveTargetDetailsProps): ReactElement {
  const { translate } = useLocalizer();
  const area = translate(`common.areas.${folder.area}`);

  return (
    <>
      <CategoryField
        area={folder.area}
        direction={folder.defaultDirection ?? 'expense'}
        value={category}
        emptyLabel={translate('receiptList.move.keepCategory')}
        onChange={onCategoryChange}
      />
      <AppText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {translate('receiptList.move.destination', { area, folder: folder.name })}
      </AppText>
    </>
  );
}
