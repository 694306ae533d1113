import { recognise } from "./moonshine.js";
import { halvePhrase, splitIntoPhrases } from "./phrases.js";
import { readRecording } from "./recording.js";

const recogniseAll = async (phrases) => {
  const texts = [];
  for (const phrase of phrases) {
    const text = await recognise(phrase);
    // Rustling ahead of the words makes Moonshine hear nothing, so it listens again in halves.
    texts.push(...(text ? [text] : await recogniseAll(halvePhrase(phrase))));
  }
  return texts;
};

export default async (bytes) => {
  const texts = await recogniseAll(splitIntoPhrases(await readRecording(bytes)));
  return texts.join(" ");
};
