import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Toast, { type ToastPosition } from 'react-native-toast-message';

import { DURATIONS, STANDARD_EASING } from '@/infrastructure/theme/motion';
import { playHaptic } from '@/infrastructure/theme/playHaptic';
import { useIsMotionReduced } from '@/infrastructure/theme/useIsMotionReduced';

import type { ToastContent } from './ToastMessage';
import { useLockStatus } from './useLockStatus';
import type { LabeledAction } from '../buttons/LinkButton';

type ShowToast = (message: string, action?: LabeledAction) => void;

interface ToastControls {
  showSuccess: ShowToast;
  showError: ShowToast;
  showInfo: ShowToast;
}

/** A sheet stays open after an error, so an error uses the host's position, which avoids sheets. */
function getToastPosition(kind: ToastContent['kind']): ToastPosition | undefined {
  if (KeyboardController.isVisible()) return 'top';
  return kind === 'error' ? undefined : 'bottom';
}

function showToast(content: ToastContent, isMotionReduced: boolean): void {
  const { kind, message, action } = content;
  if (kind !== 'info') playHaptic(kind);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    props: content,
    position: getToastPosition(kind),
    visibilityTime: kind === 'error' || action ? DURATIONS.longToast : DURATIONS.toast,
    animationConfig: {
      type: 'timing',
      duration: isMotionReduced ? 0 : DURATIONS.sheet,
      easing: STANDARD_EASING,
    },
  });
}

/**
 * A toast waits while the app is locked. The result keeps its identity between renders, so it can
 * be an effect dependency.
 */
export function useToast(): ToastControls {
  const isMotionReduced = useIsMotionReduced();
  const { runWhenUnlocked } = useLockStatus();

  return useMemo(() => {
    function createShowToast(kind: ToastContent['kind']): ShowToast {
      return (message, action) =>
        runWhenUnlocked(() => showToast({ kind, message, action }, isMotionReduced));
    }

    return {
      showSuccess: createShowToast('success'),
      showError: createShowToast('error'),
      showInfo: createShowToast('info'),
    };
  }, [isMotionReduced, runWhenUnlocked]);
}
