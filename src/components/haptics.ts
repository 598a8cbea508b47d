import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects these calls, which must not fail the action that they accompany.
function ignoreRejection(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}
