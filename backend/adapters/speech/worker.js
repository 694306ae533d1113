import { readSource } from "../readSource.js";
import { splitIntoPhrases } from "./phrases.js";
import { readRecording } from "./recording.js";
import { encodeWav } from "./wav.js";

/** A recording as WAV files: none if it holds no speech, else one, or one for each phrase. */
export default async ({ source, needsPhrases }) => {
  // The WAV decoder needs aligned bytes, which a Buffer from another process may not have.
  const samples = await readRecording(new Uint8Array(await readSource(source)));
  const phrases = splitIntoPhrases(samples);
  const parts = needsPhrases || phrases.length === 0 ? phrases : [samples];
  return Promise.all(parts.map(encodeWav));
};
