import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { MAX_DICTATION_BYTES } from "@tendbook/domain/features/dictation/limits.js";
import { FAKE_SPEECH_COMMAND, readSpeechFixture, SENTENCE } from "../../../test/support/speech.js";
import { createTranscriber } from "../../adapters/speech/transcriber.js";

describe("a recording", () => {
  const { transcribe, close } = createTranscriber({ speechCommand: FAKE_SPEECH_COMMAND });
  afterAll(close);

  test.each(["sentence.aac", "sentence.m4a", "sentence.webm", "sentence.ogg", "sentence.wav"])(
    "%s reaches the program as a WAV file",
    async (name) => {
      expect(await transcribe(readSpeechFixture(name))).toBe(SENTENCE);
    },
  );

  test.each(["sentence.aac", "sentence.webm"])("%s is readable when cut short", async (name) => {
    expect(await transcribe(readSpeechFixture(name).subarray(0, 15_001))).toBe(SENTENCE);
  });

  test.each(["silence.m4a", "room-noise.webm"])("%s gives no words", async (name) => {
    expect(await transcribe(readSpeechFixture(name))).toBe("");
  });

  test("that was stopped at the limit is accepted", async () => {
    expect(await transcribe(readSpeechFixture("three-minutes.m4a"))).toBe("");
  });

  test.each(["too-long.m4a", "too-long.webm"])("%s is refused, with the limit", async (name) => {
    await expect(transcribe(readSpeechFixture(name))).rejects.toMatchObject({
      status: 400,
      message: "That recording is longer than 3 minutes. Dictate it in parts.",
    });
  });

  test("with a byte too many is refused, with the limit", async () => {
    await expect(transcribe(Buffer.alloc(MAX_DICTATION_BYTES + 1))).rejects.toMatchObject({
      status: 400,
      message: "That recording is larger than 10 MB. Dictate it in parts.",
    });
  });

  test.each([
    ["an empty file", Buffer.alloc(0)],
    ["a text file", readSpeechFixture("minute.txt")],
    ["an m4a that was never finished", readSpeechFixture("sentence.m4a").subarray(0, 9000)],
    ["a WebM that ends before its sound", readSpeechFixture("sentence.webm").subarray(0, 150)],
  ])("that is %s is refused as unreadable", async (_what, bytes) => {
    await expect(transcribe(bytes)).rejects.toMatchObject({
      status: 400,
      code: "recording_unreadable",
    });
  });
});

describe("SPEECH_COMMAND", () => {
  const recording = readSpeechFixture("sentence.wav");
  let directory;
  let transcriber;

  const createWithProgram = (source, options) => {
    // A shell would split this name at its space and expand its variable.
    const speechCommand = path.join(directory, "speech $PROGRAM.cjs");
    writeFileSync(speechCommand, `#!/usr/bin/env node\n${source}`, { mode: 0o755 });
    transcriber = createTranscriber({ speechCommand, ...options });
    return transcriber;
  };

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), "tendbook-test-"));
    transcriber = null;
  });
  afterEach(async () => {
    await transcriber?.close();
    rmSync(directory, { recursive: true });
  });

  test("that names no program is refused at startup", () => {
    expect(() => createTranscriber({ speechCommand: path.join(directory, "missing") })).toThrow(
      /SPEECH_COMMAND is ".*missing"/,
    );
  });

  test("has its lines joined, and its log ignored", async () => {
    const { transcribe } = createWithProgram(
      `console.error("Loading"); console.log(" First line.\\n Second line.");`,
    );
    expect(await transcribe(recording)).toBe("First line. Second line.");
  });

  test("leaves no audio on the server", async () => {
    const wavPath = await createWithProgram("console.log(process.argv[2]);").transcribe(recording);
    expect([path.extname(wavPath), existsSync(wavPath)]).toEqual([".wav", false]);
  });

  test("that fails rejects with its log", async () => {
    const { transcribe } = createWithProgram(`console.error("No model"); process.exit(1);`);
    await expect(transcribe(recording)).rejects.toThrow("No model");
  });

  test("that hangs is killed at the timeout", async () => {
    const { transcribe } = createWithProgram(
      `process.on("SIGTERM", () => {}); setInterval(() => {}, 1000);`,
      { timeoutMs: 300 },
    );
    await expect(transcribe(recording)).rejects.toThrow("did not finish within 300 ms");
  });

  test("has one running and eight waiting, and refuses the next", async () => {
    const { transcribe } = createWithProgram("");
    const results = await Promise.allSettled(Array(10).fill(recording).map(transcribe));
    expect(results.map(({ reason }) => reason?.code)).toEqual([...Array(9), "busy"]);
  });
});
