import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { resetFailedRecognition } from '@/features/capture/data/recognizeReceipt';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { useEditor } from './form/useEditor';

export function RecognitionBanner(): ReactElement | null {
  const services = useServices();
  const { translate } = useLocalizer();
  const { receipt } = useEditor();
  const [retryRecognition] = useAsyncAction(() => resetFailedRecognition(services, receipt.id));

  if (receipt.recognitionStatus === 'failed') {
    return (
      <Banner
        tone="warning"
        title={translate('editor.recognition.failedTitle')}
        message={translate('editor.recognition.failedMessage')}
        action={{ label: translate('common.retry'), onPress: retryRecognition }}
      />
    );
  }
  if (receipt.recognitionStatus === 'pending') {
    return <Banner icon="text-recognition" message={translate('editor.recognition.pending')} />;
  }
  const hasNoValues = receipt.needsReview && receipt.date === null && receipt.grossAmount === null;
  return hasNoValues ? <Banner message={translate('editor.recognition.noValues')} /> : null;
}
