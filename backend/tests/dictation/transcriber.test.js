import { readFileSync } from "node:fs";
import { MAX_DICTATION_BYTES } from "@tendbook/domain/features/dictation/limits.js";
import { createTranscriber } from "../../adapters/speech/transcriber.js";

const fixture = (name) =>
  readFileSync(new URL(`../../test/fixtures/speech/${name}`, import.meta.url));

const wordsOf = (text) => `${text}`.toLowerCase().match(/[a-z']+/g) ?? [];

/** The words that must be changed, added or dropped, as a share of those spoken. */
const wordErrorRate = (spoken, heard) => {
  let edits = [...heard.keys(), heard.length];
  for (const word of spoken) {
    const next = [edits[0] + 1];
    heard.forEach((other, at) => {
      next.push(Math.min(edits[at] + (word === other ? 0 : 1), edits[at + 1] + 1, next[at] + 1));
    });
    edits = next;
  }
  return edits.at(-1) / spoken.length;
};

const { transcribe, close } = createTranscriber();
afterAll(close);

test.each(["sentence.m4a", "sentence.webm", "sentence.ogg", "sentence.wav", "leading-silence.m4a"])(
  "%s comes back word for word",
  async (name) => {
    expect(wordsOf(await transcribe(fixture(name)))).toEqual(wordsOf(fixture("sentence.txt")));
  },
);

test("speech that follows rustling is not lost", async () => {
  const heard = wordsOf(await transcribe(fixture("leading-rustle.webm")));
  expect(wordErrorRate(wordsOf(fixture("sentence.txt")), heard)).toBeLessThan(0.3);
});

test("a minute of speech is heard from its first words to its last", async () => {
  const spoken = wordsOf(fixture("minute.txt"));
  const heard = wordsOf(await transcribe(fixture("minute.webm")));

  expect(heard.slice(0, 5)).toEqual(spoken.slice(0, 5));
  expect(heard.slice(-5)).toEqual(spoken.slice(-5));
  expect(wordErrorRate(spoken, heard)).toBeLessThan(0.1);
});

test.each(["silence.m4a", "room-noise.webm"])("%s gives no words", async (name) => {
  expect(await transcribe(fixture(name))).toBe("");
});

test("a recording that was stopped at the limit is accepted", async () => {
  expect(await transcribe(fixture("three-minutes.m4a"))).toBe("");
});

test.each(["too-long.m4a", "too-long.webm"])("%s is refused, with the limit", async (name) => {
  await expect(transcribe(fixture(name))).rejects.toMatchObject({
    status: 400,
    message: "That recording is longer than 3 minutes. Dictate it in parts.",
  });
});

test("a byte too many is refused, with the limit", async () => {
  await expect(transcribe(Buffer.alloc(MAX_DICTATION_BYTES + 1))).rejects.toMatchObject({
    status: 400,
    message: "That recording is larger than 10 MB. Dictate it in parts.",
  });
});

test.each([
  ["an empty file", Buffer.alloc(0)],
  ["a text file", fixture("minute.txt")],
  ["an m4a that was never finished", fixture("sentence.m4a").subarray(0, 9000)],
  ["a WebM that ends before its sound", fixture("sentence.webm").subarray(0, 150)],
])("%s is refused as unreadable", async (_what, bytes) => {
  await expect(transcribe(bytes)).rejects.toMatchObject({
    status: 400,
    code: "recording_unreadable",
  });
});
