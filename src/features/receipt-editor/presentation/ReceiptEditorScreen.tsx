import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import type { RootStackRoutes, ScreenProps } from '@/core/routes';

import { ReceiptEditor } from './ReceiptEditor';

export function ReceiptEditorScreen({ route }: ScreenProps<'ReceiptEditor'>): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackRoutes, 'ReceiptEditor'>>();
  const [isDirty, setIsDirty] = useState(false);
  const { discardSheet, bypassGuard } = useUnsavedChangesGuard(isDirty);

  function handleDone(nextReceiptId: string | null): void {
    if (nextReceiptId === null) bypassGuard(() => navigation.goBack());
    else navigation.replaceParams({ receiptId: nextReceiptId });
  }

  return (
    <>
      <ReceiptEditor
        receiptId={route.params.receiptId ?? null}
        preselectedFolderId={route.params.preselectedFolderId}
        onDirtyChange={setIsDirty}
        onDone={handleDone}
        onClose={navigation.goBack}
      />
      {discardSheet}
    </>
  );
}
