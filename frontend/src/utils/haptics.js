import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A confirmation that can be felt through gloves. On Android this form needs no vibration permission. */
export function successTap() {
  const felt =
    Platform.OS === 'ios'
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm);
  felt.catch(() => {});
}
