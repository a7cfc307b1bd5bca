import type { ReactElement } from 'react';

import { ActionButton } from '@/components/buttons/ActionButton';
import { ActionBar } from '@/components/screen/ActionBar';
import { ProBadge } from '@/features/pro/presentation/ProBadge';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { NasLoginForm } from './useNasLoginForm';

export function NasActionBar({ form }: { form: NasLoginForm }): ReactElement {
  const { translate } = useLocalizer();

  return (
    <ActionBar>
      <ActionButton
        variant="secondary"
        label={translate('sync.nas.test')}
        isLoading={form.isTesting}
        isDisabled={form.isSaving}
        onPress={form.testConnection}
      />
      <ActionButton
        label={translate('common.save')}
        badge={<ProBadge />}
        isLoading={form.isSaving}
        isDisabled={form.isTesting}
        onPress={form.saveLogin}
      />
    </ActionBar>
  );
}
