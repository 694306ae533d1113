import { createTranscriber } from "@tendbook/backend/adapters/speech/transcriber.js";
import { readSpeechFixture, SENTENCE } from "../support/speech.js";
import { countWordErrors, getWordErrorRate } from "../support/wordErrors.js";

const { isAvailable, transcribe, close } = createTranscriber();
afterAll(close);

test("PocketSphinx is found with no setting", () => {
  expect(isAvailable).toBe(true);
});

test.each([
  "sentence.aac",
  "sentence.m4a",
  "sentence.webm",
  "sentence.ogg",
  "sentence.wav",
  "leading-silence.m4a",
])("%s is transcribed with at most 2 errors in its 8 words", async (name) => {
  expect(countWordErrors(SENTENCE, await transcribe(readSpeechFixture(name)))).toBeLessThanOrEqual(
    2,
  );
});

test("speech that follows rustling is not lost", async () => {
  expect(await transcribe(readSpeechFixture("leading-rustle.webm"))).toMatch(/filter.*pressure/);
});

test("a minute of speech is heard from its first words to its last", async () => {
  const text = await transcribe(readSpeechFixture("minute.webm"));
  expect(text).toMatch(/^I arrived in the morning.*parts away$/);
  expect(getWordErrorRate(readSpeechFixture("minute.txt"), text)).toBeLessThan(0.2);
});
