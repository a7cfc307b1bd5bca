import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { NasRepairResult } from '@/features/sync/data/repairFilesFromNas';
import { formatFailureWithAdvice } from '@/features/sync/presentation/failureMessages';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export function NasRepairBanners({ repairedHashes, failureCause }: NasRepairResult): ReactElement {
  const { translate } = useLocalizer();

  return (
    <>
      {repairedHashes.length > 0 && (
        <Banner
          tone="success"
          icon="nas"
          message={translate('dataCheck.nasRepair.repaired', { count: repairedHashes.length })}
        />
      )}
      {failureCause !== null && (
        <Banner
          tone="warning"
          icon="nas"
          title={translate('dataCheck.nasRepair.failed')}
          message={formatFailureWithAdvice(translate, failureCause, 'nas')}
        />
      )}
    </>
  );
}
