import App from "@tendbook/mobile/App";
import { registerRootComponent } from "expo";

const DevApp = () => <App apiUrl={process.env.EXPO_PUBLIC_API_URL} />;

registerRootComponent(DevApp);
