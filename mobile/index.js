import { registerRootComponent } from "expo";
import App from "./App";
import { notifications } from "./src/device/notifications";
import { serverAddress } from "./src/device/serverAddress";
import { storage } from "./src/device/storage";
import { createPushChannel } from "./src/services/pushChannel";

const pushChannel = createPushChannel({ notifications, storage });

const Tendbook = () => <App apiUrl={serverAddress()} pushChannel={pushChannel} />;

registerRootComponent(Tendbook);
