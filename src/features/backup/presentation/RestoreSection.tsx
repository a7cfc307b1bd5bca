import type { ReactElement } from 'react';

import { StatusCard } from '@/components/cards/StatusCard';
import { Banner } from '@/components/feedback/Banner';
import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { ProBadge } from '@/features/pro/presentation/ProBadge';
import { ProRow } from '@/features/pro/presentation/ProRow';
import { useProGate } from '@/features/pro/presentation/useProGate';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { RestoreSheets } from './RestoreSheets';
import { useRestore } from './useRestore';

export function RestoreSection({ isMainAction }: { isMainAction: boolean }): ReactElement {
  const { translate } = useLocalizer();
  const { runProAction } = useProGate();
  const restore = useRestore();
  const { stage, isChoosingFile, chooseFile } = restore;
  const label = translate('backup.restore.action');

  return (
    <>
      {isMainAction ? (
        <StatusCard
          icon="backup-restore"
          tone="accent"
          title={translate('backup.restore.welcomeTitle')}
          message={translate('backup.restore.welcomeMessage')}
          action={{
            label,
            isLoading: isChoosingFile,
            badge: <ProBadge />,
            onPress: () => runProAction(chooseFile),
          }}
        />
      ) : (
        <>
          <SectionHeader title={translate('backup.restore.section')} />
          <ListGroup>
            <ProRow
              icon="backup-restore"
              title={label}
              subtitle={translate('backup.restore.actionHint')}
              isDisabled={isChoosingFile}
              onPress={chooseFile}
            />
          </ListGroup>
        </>
      )}
      {stage?.kind === 'invalid' && (
        <Banner
          tone="error"
          title={translate('backup.invalid.title')}
          message={translate(`backup.invalid.${stage.reason}`)}
        />
      )}
      {stage?.kind === 'upToDate' && (
        <Banner
          tone="success"
          title={translate('backup.restore.upToDateTitle')}
          message={translate('backup.restore.upToDateMessage')}
        />
      )}
      <RestoreSheets restore={restore} />
    </>
  );
}
