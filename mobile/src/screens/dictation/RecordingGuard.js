import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";

/**
 * Mounted while recording. expo-audio pauses when the screen locks or the app enters the
 * background, where the OS may terminate it before the file is finalised. This prevents auto-lock,
 * and calls `onBackground` so that the recording can be saved.
 */
export default function RecordingGuard({ onBackground }) {
  // A browser may deny the wake lock, and releasing it would then reject.
  useKeepAwake("dictation", { suppressDeactivateWarnings: true });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") onBackground();
    });
    return () => subscription.remove();
  }, [onBackground]);

  return null;
}
