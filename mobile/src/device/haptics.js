import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

const EFFECTS = Platform.select({
  ios: {
    selection: () => selectionAsync(),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    error: () => notificationAsync(NotificationFeedbackType.Error),
  },
  // These obey Android's "touch feedback" setting, which the calls above would ignore.
  android: {
    selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    success: () => performAndroidHapticsAsync(AndroidHaptics.Confirm),
    error: () => performAndroidHapticsAsync(AndroidHaptics.Reject),
  },
});

/** Plays "selection", "success" or "error". Does nothing on a phone that lacks the effect. */
export const playHaptic = (effect) => void EFFECTS[effect]().catch(() => {});
