import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { ReportedRecordRow } from './ReportedRecordRow';
import { useSyncSelector } from '../useSyncSelector';

/** The header states the full count. */
const MAX_ROW_COUNT = 20;

export function ReportedRecordList(): ReactElement | null {
  const { translate } = useLocalizer();
  const reports = useSyncSelector((state) => state.reportedRecords);
  if (reports.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={translate('sync.reports.title')}
        detail={translate('sync.status.recordCount', { count: reports.length })}
      />
      <ListGroup>
        {reports.slice(0, MAX_ROW_COUNT).map((report) => (
          <ReportedRecordRow key={`${report.collection}/${report.id}`} report={report} />
        ))}
      </ListGroup>
    </>
  );
}
