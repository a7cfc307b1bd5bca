import type { ReactElement } from 'react';

import { ProgressSheet } from '@/components/sheets/ProgressSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useCapturePhase } from '../useCapturePhase';

export function ImportProgressSheet(): ReactElement {
  const { translate } = useLocalizer();
  const phase = useCapturePhase();

  if (phase.kind !== 'importing') {
    return (
      <ProgressSheet
        isVisible={phase.kind === 'picking' || phase.kind === 'joiningPages'}
        title={translate(phase.kind === 'picking' ? 'capture.picking' : 'capture.pages.joining')}
        progress={null}
      />
    );
  }

  const { processedFileCount, fileCount } = phase;
  return (
    <ProgressSheet
      // A single file is stored before the sheet would have opened.
      isVisible={fileCount > 1}
      title={translate('capture.importing.title')}
      subtitle={translate('capture.importing.progress', { processedFileCount, fileCount })}
      progress={processedFileCount / fileCount}
    />
  );
}
