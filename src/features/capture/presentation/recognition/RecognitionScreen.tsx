import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { IconButton } from '@/components/buttons/IconButton';
import { CenteredMessage } from '@/components/feedback/CenteredMessage';
import { Column } from '@/components/layout/Column';
import { useToast } from '@/components/overlays/useToast';
import { GradientScreen } from '@/components/screen/GradientScreen';
import { HeaderRow } from '@/components/screen/HeaderRow';
import { useBackButton } from '@/components/screen/useBackButton';
import type { ScreenProps } from '@/core/routes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { useRecord } from '@/infrastructure/storage/useRecords';

import { RecognitionPreview } from './RecognitionPreview';
import { useRecognition } from './useRecognition';
import { StatusPill } from '../StatusPill';

/** Shows the progress of a saved inbox receipt. Recognition continues after the screen closes. */
export function RecognitionScreen({ route }: ScreenProps<'Recognition'>): ReactElement {
  const { receiptId } = route.params;
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const receipt = useRecord(useServices().database.receipts, receiptId);
  const { progress, isUnsaved } = useRecognition(receiptId);
  const isFinished = receipt?.recognitionStatus !== 'pending' || isUnsaved;
  const hasSeveralPages = progress !== null && progress.pageCount > 1;

  function openEditor(): void {
    navigation.dispatch(StackActions.replace('ReceiptEditor', route.params));
  }

  function closeScreen(): void {
    navigation.goBack();
    showSuccess(translate('capture.added', { count: 1 }));
  }

  const handleFinish = useEffectEvent(openEditor);
  useEffect(() => {
    if (isFinished && isFocused) handleFinish();
  }, [isFinished, isFocused]);
  useBackButton(isFocused, closeScreen);

  return (
    <GradientScreen
      header={
        <HeaderRow>
          <IconButton
            icon="close"
            variant="plain"
            color="onGradient"
            label={translate('common.close')}
            onPress={closeScreen}
          />
        </HeaderRow>
      }
      footer={
        <ActionButton
          variant="textOnGradient"
          label={translate('capture.recognition.skip')}
          onPress={openEditor}
        />
      }
    >
      <Column gap={20}>
        {receipt && <RecognitionPreview receipt={receipt} />}
        <CenteredMessage
          isOnGradient
          title={translate('capture.recognition.title')}
          message={translate('capture.recognition.message')}
        />
        <StatusPill icon="text-search" isSuccess={hasSeveralPages}>
          {hasSeveralPages
            ? translate('capture.recognition.pagesRead', { ...progress })
            : translate('capture.recognition.inProgress')}
        </StatusPill>
      </Column>
    </GradientScreen>
  );
}
