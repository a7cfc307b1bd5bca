import round from 'lodash/round';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import { BYTES_PER_MEGABYTE } from '@/core/fileFormats';
import type { FileFailure } from '@/features/receipts/data/files/fileFailure';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

interface FileFailureRowProps {
  failure: FileFailure;
  isReasonShown: boolean;
}

export function FileFailureRow({ failure, isReasonShown }: FileFailureRowProps): ReactElement {
  const { translate, formatNumber } = useLocalizer();
  const { file, reason, byteCount } = failure;

  return (
    <ListRow
      icon="file-outline"
      tone="neutral"
      title={file.name || translate('capture.failureSheet.unnamedFile')}
      subtitle={translate(
        isReasonShown ? `capture.failures.${reason}.message` : 'capture.failureSheet.notAdded',
      )}
      trailing={
        byteCount !== undefined && (
          <AppText weight={600} color="errorText">
            {translate('capture.failureSheet.fileSize', {
              megabytes: formatNumber(round(byteCount / BYTES_PER_MEGABYTE, 1)),
            })}
          </AppText>
        )
      }
    />
  );
}
