import "./src/device/polyfills";
import "./src/i18n";
import { useFonts } from "expo-font";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashGuard from "./src/components/Common/CrashGuard";
import { FeedbackProvider } from "./src/context/FeedbackContext";
import { LookProvider } from "./src/context/LookContext";
import { PushProvider } from "./src/context/PushContext";
import { SessionProvider } from "./src/context/SessionContext";
import Entrance from "./src/navigation/Entrance";
import { FONT_FILES } from "./src/styles/fonts";

export default function App({ apiUrl, pushChannel }) {
  const [loaded, failed] = useFonts(FONT_FILES);
  if (!loaded && !failed) return null;
  return (
    <SafeAreaProvider>
      <LookProvider>
        <CrashGuard>
          <FeedbackProvider>
            <SessionProvider apiUrl={apiUrl}>
              <PushProvider channel={pushChannel}>
                <Entrance />
              </PushProvider>
            </SessionProvider>
          </FeedbackProvider>
        </CrashGuard>
      </LookProvider>
    </SafeAreaProvider>
  );
}
