import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/screen/SectionHeader';
import type { Folder } from '@/core/records/folder';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FolderRow } from './FolderRow';
import type { AreaSummary } from '../domain/summarizeFolders';

interface AreaSectionProps {
  summary: AreaSummary;
  onOpenFolder: (folder: Folder) => void;
  onEditFolder: (folder: Folder) => void;
  onAddFolder: () => void;
}

export function AreaSection({
  summary: { area, total, folders },
  onOpenFolder,
  onEditFolder,
  onAddFolder,
}: AreaSectionProps): ReactElement {
  const { translate, formatSignedMoney } = useLocalizer();
  const { baseCurrency } = useTaxSettings();

  return (
    <>
      <SectionHeader
        variant="heading"
        title={translate(`common.areas.${area}`)}
        detail={formatSignedMoney(total, baseCurrency)}
      />
      <ListGroup>
        {folders.map((summary) => (
          <FolderRow
            key={summary.folder.id}
            summary={summary}
            onPress={() => onOpenFolder(summary.folder)}
            onLongPress={() => onEditFolder(summary.folder)}
          />
        ))}
        {folders.length === 0 && (
          <ListRow
            icon="plus"
            tone={area}
            title={translate('folderBrowser.addFolder')}
            onPress={onAddFolder}
          />
        )}
      </ListGroup>
    </>
  );
}
