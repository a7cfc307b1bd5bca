import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useRecognition } from '@/features/capture/presentation/recognition/useRecognition';
import { useIsRecognizing } from '@/features/receipts/presentation/useIsRecognizing';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useEditor } from './form/useEditor';

export function RecognitionBanner(): ReactElement | null {
  const { translate } = useLocalizer();
  const { receipt } = useEditor();
  const { isUnsaved, retryRecognition } = useRecognition(receipt.id);
  const isRecognizing = useIsRecognizing(receipt);

  if (receipt.recognitionStatus === 'failed' || isUnsaved) {
    return (
      <Banner
        tone="warning"
        title={translate('editor.recognition.failedTitle')}
        message={translate('editor.recognition.failedMessage')}
        action={{ label: translate('common.retry'), onPress: retryRecognition }}
      />
    );
  }
  if (isRecognizing) {
    return <Banner icon="text-recognition" message={translate('editor.recognition.pending')} />;
  }
  const hasNoValues = receipt.needsReview && receipt.date === null && receipt.grossAmount === null;
  return hasNoValues ? <Banner message={translate('editor.recognition.noValues')} /> : null;
}
