import { readFile } from "node:fs/promises";
import { MAX_DICTATION_BYTES } from "@tendbook/domain/features/dictation/limits.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const clip = (name) => readFile(new URL(`../../test/fixtures/speech/${name}`, import.meta.url));
const transcribe = async (bytes) => (await server.signIn()).sendFile("/transcribe", bytes);
const wordsOf = (text) =>
  String(text)
    .toLowerCase()
    .match(/[a-z]+/g);

test.each(["sentence.m4a", "sentence.webm"])("%s comes back as its words", async (name) => {
  const { body } = await transcribe(await clip(name));
  expect(wordsOf(body.text)).toEqual(wordsOf(await clip("sentence.txt")));
});

test.each([
  ["recording_too_long:3", () => clip("too-long.m4a")],
  ["recording_unreadable", () => Buffer.from("not a sound")],
  ["file_too_large:10", () => Buffer.alloc(MAX_DICTATION_BYTES + 1)],
])("a bad recording is refused with %s", async (code, record) => {
  const { status, body } = await transcribe(await record());
  expect([status, body.code]).toEqual([400, code]);
});

test("only a signed-in user may transcribe", async () => {
  expect((await server.anonymous.post("/transcribe")).status).toBe(401);
});
