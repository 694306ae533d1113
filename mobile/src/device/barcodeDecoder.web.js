import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Points expo-camera at the decoder that ships with the app. Left alone, it asks a CDN. */
export const prepareBarcodeDecoder = () => prepareZXingModule({ overrides });
