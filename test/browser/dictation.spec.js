import { fileURLToPath } from "node:url";
import { createTranscriber } from "@tendbook/backend/adapters/speech/transcriber.js";
import { readPdf } from "../pdfText.js";
import { newFirm } from "../support/firm.js";
import { LAUNCH_OPTIONS } from "./chromium.js";
import { expect, test } from "./fixtures.js";
import { signOnPad } from "./signing.js";

const SPEECH = fileURLToPath(new URL("../fixtures/speech/sentence.wav", import.meta.url));
const MICROPHONE = [
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-audio-capture=${SPEECH}`,
];

test.use({ launchOptions: { ...LAUNCH_OPTIONS, args: [...LAUNCH_OPTIONS.args, ...MICROPHONE] } });

const openJob = async (person, server) => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  await person.signIn(firm.admin.user.email, `jobs/${job.id}`);
  await person.isSynced();
  return { ...firm, notes: () => firm.admin.list(`/job-notes?jobId=${job.id}`) };
};

/** Three seconds are past the first checkpoint. */
const speak = async (person) => {
  await person.page.context().grantPermissions(["microphone"]);
  await person.tap("Dictate a note");
  await person.sees(/^Stop recording · 0:(0[3-9]|[1-5]\d)/);
};

test("a dictated note is a draft to correct, and survives leaving the screen", async ({
  person,
  server,
}) => {
  const { notes } = await openJob(person, server);
  await person.sees(/^English only/);
  await speak(person);
  await person.tap("Back");
  await person.tap("Review");

  await expect(person.field("Transcript")).toHaveValue(/filter|pressure/i);
  await person.fill({ Transcript: "Replaced the 16x25 filter." });
  await person.byRole("switch", "Keep from the customer").click();
  await person.tap("Accept");
  await person.seesNo("Transcript");
  await expect.poll(notes).toMatchObject([{ text: "Replaced the 16x25 filter.", internal: true }]);
});

test("offline, a recording is kept, and the report waits for its transcript", async ({
  person,
  server,
}) => {
  const { customer } = await openJob(person, server);
  await person.setOffline(true);
  await speak(person);
  await person.tap(/^Stop recording/);
  await person.sees(/^Kept on this device/);
  await person.tap("Sign and send");
  await signOnPad(person);
  await person.sees("Waiting for transcripts");

  await person.setOffline(false);
  await person.page.reload();
  await person.sees("INV-0001");
  await person.sees("Waiting for transcripts");
  expect(server.parts.mailer.to(customer.email)).toEqual([]);
  await person.tap("Review");
  await person.tap("Accept");
  await person.sees("Report sent");
  const [{ attachments }] = server.parts.mailer.to(customer.email);
  expect((await readPdf(attachments[0].content)).text).toMatch(/filter|pressure/i);
});

test("a report sent during a recording waits for its transcript", async ({ person, server }) => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("signed");
  await person.signIn(firm.admin.user.email, `jobs/${job.id}`);
  await speak(person);

  await person.tap("Invoice and send");

  await person.sees("INV-0001");
  await person.sees("Waiting for transcripts");
  expect(server.parts.mailer.to(firm.customer.email)).toEqual([]);
});

test("a recording that failed can be played, typed out, tried again and discarded", async ({
  person,
  server,
}) => {
  const { notes } = await openJob(person, server);
  const { transcriber } = server.parts;
  server.parts.transcriber = {
    ...transcriber,
    transcribe: () => {
      server.parts.transcriber = transcriber;
      throw new Error("Out of memory.");
    },
  };
  await speak(person);
  await person.tap(/^Stop recording/);
  await person.sees(/^Not transcribed/);
  await person.tap("Play recording");
  await person.tap("Stop playing");

  await person.fill({ Transcript: "Typed by hand." });
  await person.tap("Retry");
  await person.sees("Heard in the recording");
  await person.tap("Add to the note");
  await expect(person.field("Transcript")).toHaveValue(/^Typed by hand\.\n.*filter/);
  await person.tap("Discard");
  await person.sees("Discard this recording?");
  await person.tap("Discard");
  await person.seesNo("Transcript");
  expect(await notes()).toEqual([]);
});

test("with the microphone denied, the screen says to type", async ({ person, server }) => {
  await openJob(person, server);
  await person.tap("Dictate a note");
  await person.sees("Tendbook may not use the microphone");
  await expect(person.byRole("button", "Add note")).toBeEnabled();
});

test("a correction is kept when the screen closes while the field has focus", async ({
  person,
  server,
}) => {
  await openJob(person, server);
  await speak(person);
  await person.tap(/^Stop recording/);
  await person.fill({ Transcript: "Replaced the 16x25 filter." });
  // A click would blur the field first, which a tap on a phone does not.
  await person.byRole("button", "Back").dispatchEvent("click");
  await person.tap("Review");
  await expect(person.field("Transcript")).toHaveValue("Replaced the 16x25 filter.");
});

test("a double tap on Stop starts no new recording", async ({ person, server }) => {
  await openJob(person, server);
  await speak(person);
  // On a busy machine the two taps would otherwise be too far apart to be a double tap.
  await person.page.evaluate(() => {
    const frozenTime = Date.now();
    Date.now = () => frozenTime;
  });
  await person.doubleTap(/^Stop recording/);
  await expect(person.field("Transcript")).toHaveValue(/filter/);
  await person.seesNo(/^Stop recording/);
});

test("a recording survives a reload", async ({ person, server }) => {
  await openJob(person, server);
  await speak(person);
  await person.page.reload();
  await expect(person.field("Transcript")).toHaveValue(/filter/);
});

test("a recording whose job is deleted can be played and moved to another job", async ({
  person,
  server,
}) => {
  const { admin, customer, jobAt, notes } = await openJob(person, server);
  const duplicate = await jobAt("requested");
  await person.visit(`jobs/${duplicate.id}`);
  await speak(person);
  await admin.delete(`/jobs/${duplicate.id}`);

  await person.sees("Your dictation is kept");
  await person.tap("Review");
  await expect(person.field("Transcript")).toHaveValue(/filter/);
  await person.tap("Play recording");
  await person.tap("Stop playing");
  await person.tap("Move to a job");
  await person.tap(new RegExp(`^${customer.name}`));
  await person.tap("Accept");
  await expect.poll(notes).toMatchObject([{ text: expect.stringContaining("filter") }]);
});

test("with no speech program the job says so, also offline", async ({ person, server }) => {
  const { transcriber } = server.parts;
  server.parts.transcriber = createTranscriber({ recognizer: null });
  try {
    await openJob(person, server);
    await person.sees("Dictation is not available here");
    await person.setOffline(true);
    await person.page.reload();
    await person.sees("Dictation is not available here");
    await person.seesNo("Dictate a note");
  } finally {
    server.parts.transcriber = transcriber;
  }
});
