import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** The same on a phone, which has no `crypto`, as on the server. */
export const digestOfText = (text) => bytesToHex(sha256(utf8ToBytes(text)));
