import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import type { ScreenProps } from '@/core/routes';
import { useFolder } from '@/features/folders/presentation/useFolder';

import { FolderReceiptList } from './FolderReceiptList';

export function FolderReceiptsScreen({
  route,
}: ScreenProps<'FolderReceipts'>): ReactElement | null {
  const navigation = useNavigation();
  const folder = useFolder(route.params.folderId);
  const isDeleted = folder === null;

  // The deletion can also arrive by sync.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return folder && <FolderReceiptList folder={folder} initialYear={route.params.year} />;
}
