import { MAX_DICTATION_BYTES } from "@tendbook/domain/features/dictation/limits.js";
import { useServer } from "../../../test/support/server.js";
import { readSpeechFixture, SENTENCE } from "../../../test/support/speech.js";
import { createTranscriber } from "../../adapters/speech/transcriber.js";

describe("a server with a speech program", () => {
  const server = useServer();
  const transcribe = async (bytes) => (await server.signIn()).sendFile("/transcribe", bytes);

  test("says that it transcribes", async () => {
    expect(await (await server.signIn()).read("/transcribe")).toEqual({ available: true });
  });

  test("answers a recording with the program's text", async () => {
    expect((await transcribe(readSpeechFixture("sentence.aac"))).body).toEqual({ text: SENTENCE });
  });

  test.each([
    ["recording_too_long:3", readSpeechFixture("too-long.m4a")],
    ["recording_unreadable", Buffer.from("not a sound")],
    ["file_too_large:10", Buffer.alloc(MAX_DICTATION_BYTES + 1)],
  ])("refuses a bad recording with %s", async (code, bytes) => {
    const { status, body } = await transcribe(bytes);
    expect([status, body.code]).toEqual([400, code]);
  });

  test("transcribes only for a signed-in user", async () => {
    expect((await server.anonymous.post("/transcribe")).status).toBe(401);
  });
});

describe("a server with no speech program", () => {
  const server = useServer("memory", { transcriber: createTranscriber({ recognizer: null }) });

  test("says that it does not transcribe", async () => {
    expect(await (await server.signIn()).read("/transcribe")).toEqual({ available: false });
  });

  test("refuses a recording", async () => {
    const account = await server.signIn();
    const reply = await account.sendFile("/transcribe", readSpeechFixture("sentence.aac"));
    expect([reply.status, reply.body.code]).toEqual([501, "transcription_unavailable"]);
  });
});
