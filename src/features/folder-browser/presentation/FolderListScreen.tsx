import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { useToast } from '@/components/overlays/useToast';
import { LargeScreenHeader } from '@/components/screen/LargeScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { YearPicker } from '@/components/selection/YearPicker';
import { type Area, AREAS } from '@/core/records/fields';
import type { Folder } from '@/core/records/folder';
import type { FolderStackRoutes } from '@/core/routes';
import { EditFolderSheet } from '@/features/folders/presentation/EditFolderSheet';
import { NewFolderSheet } from '@/features/folders/presentation/NewFolderSheet';
import { useFigureSource } from '@/features/summary/presentation/useFigureSource';
import { useTaxYear } from '@/features/summary/presentation/useTaxYear';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { AreaSection } from './AreaSection';
import { summarizeFolders } from '../domain/summarizeFolders';

export function FolderListScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<FolderStackRoutes>>();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const source = useFigureSource();
  const taxYear = useTaxYear(source);
  const [newFolderArea, setNewFolderArea] = useState<Area | null>(null);
  const [editedFolder, setEditedFolder] = useState<Folder | null>(null);
  const { year } = taxYear;

  const header = (
    <LargeScreenHeader
      title={translate('navigation.tabs.Folders')}
      actions={
        <>
          <YearPicker {...taxYear} />
          <IconButton
            icon="folder-plus-outline"
            label={translate('folders.newFolder')}
            onPress={() => setNewFolderArea('business')}
          />
        </>
      }
    />
  );

  return (
    <ScrollScreen header={header}>
      {summarizeFolders(source, year).map((summary) => (
        <AreaSection
          key={summary.area}
          summary={summary}
          onOpenFolder={({ id }) => navigation.navigate('FolderReceipts', { folderId: id, year })}
          onEditFolder={setEditedFolder}
          onAddFolder={() => setNewFolderArea(summary.area)}
        />
      ))}
      <NewFolderSheet
        isVisible={newFolderArea !== null}
        areas={AREAS}
        initialArea={newFolderArea ?? undefined}
        onCreated={() => showSuccess(translate('folderBrowser.created'))}
        onClose={() => setNewFolderArea(null)}
      />
      <EditFolderSheet folder={editedFolder} onClose={() => setEditedFolder(null)} />
    </ScrollScreen>
  );
}
