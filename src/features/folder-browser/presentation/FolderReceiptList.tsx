import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { Column } from '@/components/layout/Column';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { joinLabels } from '@/core/joinLabels';
import type { Folder } from '@/core/records/folder';
import { splitFolderName } from '@/features/folders/domain/splitFolderName';
import { EditFolderSheet } from '@/features/folders/presentation/EditFolderSheet';
import { formatFolderType } from '@/features/folders/presentation/formatFolderType';
import { MonthlyReceiptListScreen } from '@/features/receipt-list/presentation/MonthlyReceiptListScreen';
import { SelectButton } from '@/features/receipt-list/presentation/selection/SelectButton';
import { useReceiptSelection } from '@/features/receipt-list/presentation/selection/useReceiptSelection';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { EmptyFolderState } from './EmptyFolderState';
import { FolderTotalCard } from './FolderTotalCard';
import { useFolderYear } from './useFolderYear';
import { YearChips } from './YearChips';

interface FolderReceiptListProps {
  folder: Folder;
  initialYear: number;
}

export function FolderReceiptList({ folder, initialYear }: FolderReceiptListProps): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const [year, setYear] = useState(initialYear);
  const [isEditing, setIsEditing] = useState(false);
  const { folderYear, years, getDate } = useFolderYear(folder.id, year);
  const selection = useReceiptSelection(folderYear.entries.map((entry) => entry.receipt));
  const { title, taxReference } = splitFolderName(folder);
  const yearChips = <YearChips year={year} years={years} onChange={setYear} />;

  const header = (
    <ScreenHeader
      title={title}
      subtitle={joinLabels(formatFolderType(folder, translate), taxReference)}
      onBack={navigation.goBack}
      actions={
        <>
          <SelectButton selection={selection} isCompact />
          <IconButton
            icon="pencil-outline"
            label={translate('folders.editFolder')}
            onPress={() => setIsEditing(true)}
          />
        </>
      }
    />
  );

  return (
    <>
      <MonthlyReceiptListScreen
        header={header}
        selection={selection}
        entries={folderYear.entries}
        getDate={getDate}
        rowDetail="category"
        ListHeaderComponent={
          <Column gap={12}>
            {yearChips}
            <FolderTotalCard folder={folder} year={year} folderYear={folderYear} />
          </Column>
        }
        emptyState={
          <>
            {yearChips}
            <EmptyFolderState folderId={folder.id} year={year} hasOtherYears={years.length > 0} />
          </>
        }
      />
      <EditFolderSheet folder={isEditing ? folder : null} onClose={() => setIsEditing(false)} />
    </>
  );
}
