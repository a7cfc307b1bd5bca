import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StatusCard } from '@/components/cards/StatusCard';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Column';
import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CheckRow } from './CheckRow';
import { NasRepairBanners } from './NasRepairBanners';
import type { DataCheckReport } from '../data/checkData';

const STATUS_ICONS = {
  unchecked: { icon: 'shield-search', tone: 'accent' },
  intact: { icon: 'shield-check-outline', tone: 'success' },
  problems: { icon: 'shield-alert-outline', tone: 'warning' },
} as const;

interface DataCheckSummaryProps {
  report: DataCheckReport | null;
  fileProblemCount: number;
  onStartCheck: () => void;
}

export function DataCheckSummary({
  report,
  fileProblemCount,
  onStartCheck,
}: DataCheckSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();
  const hasUnreadableRecords = report !== null && report.unreadablePartitionCount > 0;
  const reportStatus = hasUnreadableRecords || fileProblemCount > 0 ? 'problems' : 'intact';
  const status = report ? reportStatus : 'unchecked';
  const backupAction = {
    label: translate('backup.title'),
    onPress: () => navigation.navigate('Backup'),
  };

  return (
    <Column gap={8} style={{ paddingBottom: 8 }}>
      <StatusCard
        {...STATUS_ICONS[status]}
        title={translate(`dataCheck.status.${status}`)}
        message={
          report
            ? translate('dataCheck.intactFiles', { count: report.fileHashes.intact.length })
            : translate('dataCheck.introduction')
        }
        action={{
          label: translate(report ? 'dataCheck.repeat' : 'dataCheck.start'),
          variant: report ? 'secondary' : 'primary',
          onPress: onStartCheck,
        }}
      />
      <SectionHeader title={translate('dataCheck.checks.title')} />
      <ListGroup>
        <CheckRow name="files" findingCount={report ? fileProblemCount : undefined} />
        <CheckRow name="records" findingCount={report?.unreadablePartitionCount} />
        <CheckRow
          name="unreferencedFiles"
          findingCount={report?.recoveredFileCount}
          onOpenFindings={() => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true })}
        />
      </ListGroup>
      {report && <NasRepairBanners {...report.nasRepair} />}
      {hasUnreadableRecords && (
        <Banner
          tone="error"
          title={translate('dataCheck.unreadable.title')}
          message={translate('dataCheck.unreadable.advice')}
          action={backupAction}
        />
      )}
      {fileProblemCount > 0 && (
        <>
          <SectionHeader title={translate('dataCheck.problems.title')} />
          <Banner message={translate('dataCheck.problems.advice')} action={backupAction} />
        </>
      )}
    </Column>
  );
}
