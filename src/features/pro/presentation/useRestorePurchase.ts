import { useStore } from 'zustand';

import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useProStore } from './useProStore';

/** Restores the purchase outside the purchase sheet, and shows the outcome as a toast. */
export function useRestorePurchase(): [restorePurchase: () => void, isRestoring: boolean] {
  const { translate } = useLocalizer();
  const { showSuccess, showInfo, showError } = useToast();
  const sendRequest = useStore(useProStore(), (state) => state.sendRequest);

  return useAsyncAction(async () => {
    const outcome = await sendRequest('restore');
    if (outcome === null) return;
    if (outcome === 'unlocked') return showSuccess(translate('pro.unlocked'));
    const showToast = outcome === 'nothingToRestore' ? showInfo : showError;
    showToast(translate(`pro.notices.${outcome}.message`));
  });
}
