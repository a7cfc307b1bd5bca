import { setStringAsync } from 'expo-clipboard';
import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { StatusCard } from '@/components/cards/StatusCard';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { useSyncSelector } from '../useSyncSelector';

const GROUPS_PER_LINE = 4;
const STACKED_GROUPS_PER_LINE = 2;

/** A device that joined stores the code with the separators that the user typed. */
function formatRecoveryCode(recoveryCode: string, groupsPerLine: number): string {
  const groups = recoveryCode.replace(/[\s–—-]/g, '').match(/.{1,4}/g);
  return chunk(groups, groupsPerLine)
    .map((lineGroups) => lineGroups.join('-'))
    .join('\n');
}

export function RecoveryCodeCard(): ReactElement {
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const groupsPerLine = useLayout().isStacked ? STACKED_GROUPS_PER_LINE : GROUPS_PER_LINE;
  const recoveryCode = useSyncSelector((state) => state.recoveryCode);
  const isPaused = useSyncSelector((state) => state.status === 'paused');
  const [copyText] = useAsyncAction(
    async (text: string) => {
      if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
      showSuccess(translate('sync.code.copied'));
    },
    { errorMessage: translate('sync.code.copyFailed') },
  );

  return (
    <StatusCard
      icon="key-outline"
      tone="accent"
      title={translate('sync.code.heading')}
      message={translate('sync.code.message')}
      action={
        recoveryCode === null
          ? undefined
          : {
              variant: 'secondary',
              icon: 'content-copy',
              label: translate('sync.code.copy'),
              onPress: () => copyText(recoveryCode),
            }
      }
    >
      <CodeBox>
        {recoveryCode === null ? (
          <AppText color="textSecondary" align="center">
            {translate(isPaused ? 'sync.code.unavailable' : 'sync.code.creating')}
          </AppText>
        ) : (
          <AppText
            selectable
            variant="heading"
            weight={600}
            align="center"
            style={{ letterSpacing: 1 }}
          >
            {formatRecoveryCode(recoveryCode, groupsPerLine)}
          </AppText>
        )}
      </CodeBox>
    </StatusCard>
  );
}

const CodeBox = styled.View`
  min-height: 80px;
  align-self: stretch;
  justify-content: center;
  padding: ${SPACING.cardPadding}px ${SPACING.cardGap}px;
  border-radius: ${RADIUS.control}px;
  background-color: ${selectColor('surfaceMuted')};
`;
