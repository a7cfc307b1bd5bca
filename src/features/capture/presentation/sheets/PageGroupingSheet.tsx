import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { removePickedFiles } from '@/features/receipts/data/files/pickedFiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import { CaptureOption } from './CaptureOption';
import { PageStrip } from './PageStrip';
import { IDLE_PHASE, useCapturePhase, useSetCapturePhase } from '../useCapturePhase';
import { useDiscardScanSheet } from '../useDiscardScanSheet';
import { useReceiptImport } from '../useReceiptImport';

/** Asks whether the scanned pages are one receipt or several. */
export function PageGroupingSheet(): ReactElement {
  const { fileSystem } = useServices();
  const { translate } = useLocalizer();
  const { addReceipts, addJoinedPages } = useReceiptImport();
  const { discardSheet, confirmDiscard } = useDiscardScanSheet();
  const phase = useCapturePhase();
  const setPhase = useSetCapturePhase();
  const isVisible = phase.kind === 'groupingPages';
  const pages = isVisible ? phase.pages : [];

  function discardPages(): void {
    setPhase(IDLE_PHASE);
    void removePickedFiles(fileSystem, pages);
  }

  return (
    <>
      <ModalSheet
        isVisible={isVisible}
        onClose={() => confirmDiscard(discardPages)}
        title={translate('capture.pages.title', { count: pages.length })}
        subtitle={translate('capture.pages.question')}
      >
        {isVisible && (
          <>
            <PageStrip pages={pages} />
            {phase.failure && (
              <Banner
                tone="error"
                message={translate(`capture.pages.joinFailures.${phase.failure}`)}
              />
            )}
            <CaptureOption
              icon="file-document-outline"
              title={translate('capture.pages.join.title')}
              subtitle={translate('capture.pages.join.subtitle')}
              onPress={() => void addJoinedPages(pages, phase.request)}
            />
            <CaptureOption
              icon="file-document-multiple-outline"
              title={translate('capture.pages.separate.title', { count: pages.length })}
              subtitle={translate('capture.pages.separate.subtitle')}
              onPress={() => void addReceipts(pages, phase.request)}
            />
          </>
        )}
      </ModalSheet>
      {discardSheet}
    </>
  );
}
