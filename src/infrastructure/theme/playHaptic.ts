import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effectName: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a vibration motor may reject. Every haptic accompanies visible feedback.
  HAPTIC_EFFECTS[effectName]().catch(noop);
}
