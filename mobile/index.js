import { registerRootComponent } from "expo";
import App from "./App";
import { serverAddress } from "./src/device/serverAddress";

const Tendbook = () => <App apiUrl={serverAddress()} />;

registerRootComponent(Tendbook);
