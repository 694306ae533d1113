// Stand-ins for what a phone's networking does and Node's does not.

import { Agent } from "node:http";
import { Readable } from "node:stream";
import axios from "axios";
import { File } from "expo-file-system";

let isAirplaneMode = false;

export const setAirplaneMode = (isEnabled) => {
  isAirplaneMode = isEnabled;
};

class PhoneAgent extends Agent {
  createConnection(options, onConnection) {
    if (isAirplaneMode) return onConnection(new Error("Network request failed"));
    return super.createConnection(options, onConnection);
  }
}

/** A part given as `{ uri, name, type }` is sent as the content of the file at `uri`. */
class PhoneFormData extends FormData {
  append(fieldName, part) {
    if (!part?.uri) return super.append(fieldName, part);
    const content = new Blob([new File(part.uri).bytesSync()], { type: part.type });
    return super.append(fieldName, content, part.name);
  }
}

/** Expo's `fetch` is native code. The app uses it only to read a stream. */
const fetchStream = async (url, options) => {
  const { data } = await axios.get(url, { ...options, responseType: "stream" });
  return { ok: true, body: Readable.toWeb(data) };
};

axios.defaults.httpAgent = new PhoneAgent();
globalThis.fetch = jest.fn(fetchStream);
globalThis.FormData = PhoneFormData;

afterEach(() => setAirplaneMode(false));
