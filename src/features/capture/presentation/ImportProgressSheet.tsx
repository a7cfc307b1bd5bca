import type { ReactElement } from 'react';

import { ProgressSheet } from '@/components/sheets/ProgressSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useCaptureStep } from './useCaptureStep';

export function ImportProgressSheet(): ReactElement {
  const { translate } = useLocalizer();
  const step = useCaptureStep();

  if (step.kind !== 'importing') {
    return (
      <ProgressSheet
        isVisible={step.kind === 'picking' || step.kind === 'joiningPages'}
        title={translate(step.kind === 'picking' ? 'capture.picking' : 'capture.pages.joining')}
        progress={null}
      />
    );
  }

  const { processedFileCount, fileCount } = step;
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
