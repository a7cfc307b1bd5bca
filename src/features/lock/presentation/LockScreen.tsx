import noop from 'lodash/noop';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Banner } from '@/components/feedback/Banner';
import { CenteredMessage } from '@/components/feedback/CenteredMessage';
import { Column } from '@/components/layout/Column';
import { GradientScreen } from '@/components/screen/GradientScreen';
import { useBackButton } from '@/components/screen/useBackButton';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { LockEmblem } from './LockEmblem';
import { useUnlock } from './useUnlock';

export function LockScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { hasPromptFailed, requestUnlock } = useUnlock();
  // The back button and the keyboard would otherwise act on the hidden screen.
  useBackButton(true, noop);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <GradientScreen
      footer={
        <>
          {hasPromptFailed && <Banner tone="error" message={translate('lock.promptFailed')} />}
          <ActionButton variant="accent" label={translate('lock.unlock')} onPress={requestUnlock} />
        </>
      }
    >
      <LockEmblem />
      <Column style={{ paddingHorizontal: 24 }}>
        <CenteredMessage
          isOnGradient
          title={translate('lock.title')}
          message={translate('lock.message')}
        />
      </Column>
    </GradientScreen>
  );
}
