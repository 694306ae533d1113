import App from "@tendbook/mobile/App";
import { registerRootComponent } from "expo";
import { createLocalPushChannel } from "./localPushChannel";

const pushChannel = createLocalPushChannel();

const DevApp = () => <App apiUrl={process.env.EXPO_PUBLIC_API_URL} pushChannel={pushChannel} />;

registerRootComponent(DevApp);
