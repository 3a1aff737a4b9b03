import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Never waits and never throws: the call rejects on a device without a vibration motor. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
