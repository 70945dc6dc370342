import * as Haptics from 'expo-haptics';

const HAPTIC_PATTERNS = {
  controlToggled: () => Haptics.selectionAsync(),
  itemLifted: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  actionSucceeded: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  attentionNeeded: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  actionFailed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(event: keyof typeof HAPTIC_PATTERNS): void {
  // Many tablets have no vibration motor.
  HAPTIC_PATTERNS[event]().catch(() => undefined);
}
