import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { Linking } from 'react-native';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { removePickedFiles } from '@/features/receipts/data/files/pickedFiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { PickedFile } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';

import { type AttachmentSource, pickAttachment } from '../../data/pickAttachment';
import { useEditor } from '../form/useEditor';
import { formatAttachmentFailure } from '../formatAttachmentFailure';

interface AttachmentSelection {
  attachment: PickedFile | null;
  chooseAttachment: (source: AttachmentSource) => void;
  removeAttachment: () => void;
}

/** Holds the file to attach on save, and removes its temporary copy when the form drops it. */
export function useAttachment(): AttachmentSelection {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showError } = useToast();
  const { field } = useController({ control: useEditor().control, name: 'attachment' });
  const uri = field.value?.uri;
  const settingsAction = {
    label: translate('common.openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  const [chooseAttachment] = useAsyncAction(
    async (source: AttachmentSource) => {
      const result = await pickAttachment(services, source);
      if (result.kind === 'picked') field.onChange(result.file);
      if (result.kind === 'failed') {
        const action = result.reason === 'cameraDenied' ? settingsAction : undefined;
        showError(formatAttachmentFailure(result.reason, translate), action);
      }
    },
    { errorMessage: translate('editor.attachment.errors.sourceUnavailable') },
  );

  useEffect(() => {
    if (uri === undefined) return;
    return () => void removePickedFiles(services.fileSystem, [{ uri }]);
  }, [services, uri]);

  return {
    attachment: field.value,
    chooseAttachment,
    removeAttachment: () => field.onChange(null),
  };
}
