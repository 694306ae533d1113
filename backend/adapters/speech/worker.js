import { splitIntoPhrases } from "./phrases.js";
import { readRecording } from "./recording.js";
import { encodeWav } from "./wav.js";

/** A recording as WAV files: none if it holds no speech, else one, or one for each phrase. */
export default async ({ bytes, needsPhrases }) => {
  const samples = await readRecording(bytes);
  const phrases = splitIntoPhrases(samples);
  const parts = needsPhrases || phrases.length === 0 ? phrases : [samples];
  return Promise.all(parts.map(encodeWav));
};
