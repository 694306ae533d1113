import "./src/device/polyfills";
import "./src/i18n";
import { useFonts } from "expo-font";
import { useLayoutEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashGuard from "./src/components/Common/CrashGuard";
import { FeedbackProvider } from "./src/context/FeedbackContext";
import { IncomingLinkProvider } from "./src/context/IncomingLinkContext";
import { LookProvider } from "./src/context/LookContext";
import { PushProvider } from "./src/context/PushContext";
import { ReceivedFilesProvider } from "./src/context/ReceivedFilesContext";
import { ServerProvider } from "./src/context/ServerContext";
import InputProvider from "./src/device/InputProvider";
import Entrance from "./src/navigation/Entrance";
import { hideSplashScreen } from "./src/navigation/startup";
import ChooseServer from "./src/screens/accounts/ChooseServer";
import { FONT_FILES } from "./src/styles/fonts";

/** Without an `apiUrl`, the app asks for the server's address. */
export default function App({ apiUrl, pushChannel }) {
  const [loaded, failed] = useFonts(FONT_FILES);
  const isReady = loaded || Boolean(failed);
  useLayoutEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <InputProvider>
        <LookProvider>
          <CrashGuard>
            <FeedbackProvider>
              <IncomingLinkProvider>
                <ReceivedFilesProvider>
                  <ServerProvider defaultUrl={apiUrl} fallback={<ChooseServer />}>
                    <PushProvider channel={pushChannel}>
                      <Entrance />
                    </PushProvider>
                  </ServerProvider>
                </ReceivedFilesProvider>
              </IncomingLinkProvider>
            </FeedbackProvider>
          </CrashGuard>
        </LookProvider>
      </InputProvider>
    </SafeAreaProvider>
  );
}
