import { newFirm } from "../support/firm.js";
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
