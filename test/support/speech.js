import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

export const FAKE_SPEECH_COMMAND = fileURLToPath(new URL("fakeSpeechProgram.js", import.meta.url));

export const readSpeechFixture = (name) =>
  readFileSync(new URL(`../fixtures/speech/${name}`, import.meta.url));

export const SENTENCE = String(readSpeechFixture("sentence.txt")).trim();
