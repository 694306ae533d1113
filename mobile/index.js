import { registerRootComponent } from "expo";
import App from "./App";
import { notifications } from "./src/device/notifications";
import { serverAddress } from "./src/device/serverAddress";
import { storage } from "./src/device/storage";
import { watchUnhandledErrors } from "./src/device/unhandledErrors";
import { startBackgroundSync } from "./src/services/backgroundSync";
import { errorLog } from "./src/services/errorLog";
import { createPushChannel } from "./src/services/pushChannel";

watchUnhandledErrors((error) => errorLog.record("unhandled", error));

const pushChannel = createPushChannel({ notifications, storage });

startBackgroundSync({ defaultUrl: serverAddress(), pushChannel });

const Tendbook = () => <App apiUrl={serverAddress()} pushChannel={pushChannel} />;

registerRootComponent(Tendbook);
