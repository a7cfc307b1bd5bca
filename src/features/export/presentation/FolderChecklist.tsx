import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { getFolderIcon } from '@/features/tax/domain/folderPresets';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { ExportSelection } from './useExportSelection';

export function FolderChecklist({ selection }: { selection: ExportSelection }): ReactElement {
  const { translate, formatNumber } = useLocalizer();
  const { folderOptions, changeChoices } = selection;
  const { folderIds } = selection.options;
  const allFolderIds = folderOptions.map(({ folder }) => folder.id);
  const folderCount = allFolderIds.length;
  const selectedCount = allFolderIds.filter((id) => folderIds.includes(id)).length;

  return (
    <>
      <SectionHeader
        title={translate('dataExport.folders')}
        detail={translate('dataExport.selectedFolders', { selectedCount, folderCount })}
      />
      <ListGroup>
        <SelectionRow
          role="checkbox"
          icon="folder-multiple-outline"
          tone="neutral"
          title={translate('dataExport.allFolders')}
          isChecked={selectedCount === folderCount}
          onChange={(isChecked) => changeChoices({ folderIds: isChecked ? allFolderIds : [] })}
        />
        {folderOptions.map(({ folder, receiptCount }) => (
          <SelectionRow
            key={folder.id}
            role="checkbox"
            aria-label={`${folder.name}, ${translate('common.receiptCount', { count: receiptCount })}`}
            icon={getFolderIcon(folder)}
            tone={folder.area}
            title={folder.name}
            isTruncated
            value={formatNumber(receiptCount)}
            isChecked={folderIds.includes(folder.id)}
            onChange={() => changeChoices({ folderIds: xor(folderIds, [folder.id]) })}
          />
        ))}
      </ListGroup>
    </>
  );
}
