import type { ReactElement } from 'react';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useHasPasscode } from './useHasPasscode';
import { useLockStore } from './useLockStore';

export function AppLockRow(): ReactElement {
  const { translate } = useLocalizer();
  const store = useLockStore();
  const isLockEnabled = useDeviceSetting('lockEnabled');
  const hasPasscode = useHasPasscode();

  const [changeLock] = useAsyncAction(
    (isEnabled: boolean) => {
      const promptMessage = translate(isEnabled ? 'lock.prompts.enable' : 'lock.prompts.disable');
      return store.getState().setLockEnabled(isEnabled, promptMessage);
    },
    { errorMessage: translate('lock.setting.changeFailed') },
  );

  return (
    <SelectionRow
      role="switch"
      icon="fingerprint"
      title={translate('lock.setting.title')}
      subtitle={hasPasscode ? undefined : translate('lock.setting.noPasscode')}
      isChecked={isLockEnabled && hasPasscode}
      isDisabled={!hasPasscode}
      onChange={changeLock}
    />
  );
}
