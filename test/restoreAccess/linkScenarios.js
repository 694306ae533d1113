import { IGNITER, newFirm } from "../support/firm.js";
import { signLink } from "../support/publicLinks.js";
import { fetchStatus, signInAgain } from "./steps.js";

export const LINK_SCENARIOS = {
  async *"a withdrawn and a used signing link stay ended, and another stays open"(server) {
    const { admin, jobAt, step } = await newFirm(server);
    const sendLink = async () => step(await jobAt("in_progress"), "signing-link");
    const [withdrawn, used, open] = [await sendLink(), await sendLink(), await sendLink()];
    yield;
    await admin.push("revokePublicLink", { id: withdrawn.id });
    const { contentDigest } = used.params;
    expect((await signLink(server, used.url, { contentDigest })).status).toBe(200);
    yield;
    const statuses = [withdrawn, used, open].map(({ url }) => fetchStatus(server, url));
    expect(await Promise.all(statuses)).toEqual([404, 404, 200]);
  },

  async *"no quote number is issued twice, and a replayed quote keeps its own"(server) {
    const { admin, jobAt } = await newFirm(server);
    const jobId = (await jobAt("requested")).id;
    await admin.create("/job-lines", { jobId, ...IGNITER });
    yield;
    const { replayInput } = await admin.push("issueQuote", { jobId });
    yield;
    const { create } = await signInAgain(server, admin);
    expect((await create("/quotes", { jobId })).number).not.toBe("Q-0001");
    expect((await create("/quotes", { jobId, ...replayInput })).number).toBe("Q-0001");
  },

  async *"a device that replays a lost signing link is told to send a new one"(server) {
    const { admin, jobAt, step } = await newFirm(server);
    const job = await jobAt("in_progress");
    yield;
    const { id } = await step(job, "signing-link");
    yield;
    const { push } = await signInAgain(server, admin);
    expect(await push("sendSigningLink", { id, jobId: job.id })).toMatchObject({
      code: "link_lost",
    });
  },
};
