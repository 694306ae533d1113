// What every public link has, tested through a job's signing link.
import { DAY, MINUTE } from "@tendbook/domain/utils/dates.js";
import sharp from "sharp";
import { newEmail } from "../../../test/support/account.js";
import { makePdf, makePhoto } from "../../../test/support/files.js";
import { newFirm, verdictOf } from "../../../test/support/firm.js";
import { findLinkUrl, openLink, postToLink, signLink } from "../../../test/support/publicLinks.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { hashToken } from "../../utils/tokens.js";

describe.each(STORES)("a public link on %s", (store) => {
  const server = useServer(store);

  const sendLink = async ({ pickSender = ({ admin }) => admin, ...given } = {}) => {
    const firm = await newFirm(server, given);
    const job = await firm.jobAt("in_progress");
    const sender = await pickSender(firm);
    const link = await sender.create(`/jobs/${job.id}/signing-link`);
    await server.parts.worker.runBackgroundJobs();
    const sign = (fields) =>
      signLink(server, link.url, { contentDigest: job.contentDigest, ...fields });
    return { ...firm, job, sender, link, url: link.url, sign };
  };
  const readStatus = async (url) => (await openLink(server, url)).status;
  const listMailedUrls = (email) => server.parts.mailer.to(email).map(findLinkUrl);

  test("is mailed with the URL that its sender got", async () => {
    const { url, customer } = await sendLink();
    expect(listMailedUrls(customer.email)).toEqual([url]);
  });

  test("has a token of 32 bytes, of which only the hash is stored while its mail waits", async () => {
    server.parts.mailer.refusal = "451 Try again later";
    const { url, link } = await sendLink();
    const token = url.split("/").at(-1);
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(await server.rows("mails", { id: link.mailId })).toMatchObject([{ status: "queued" }]);

    const tables = ["publicLinks", "linkTokens", "mails", "errands", "feedEntries"];
    const stored = JSON.stringify(await Promise.all(tables.map((table) => server.rows(table))));
    expect(stored).toContain(hashToken(token));
    expect(stored).not.toContain(token);
  });

  test("works when its mail goes out on a later attempt", async () => {
    server.parts.mailer.refusal = "451 Try again later";
    const { url, customer } = await sendLink();
    server.parts.mailer.refusal = null;
    server.parts.clock.advance(10 * MINUTE);
    await server.parts.worker.runBackgroundJobs();
    const [mailedUrl] = listMailedUrls(customer.email);
    expect([await readStatus(mailedUrl), await readStatus(url)]).toEqual([200, 200]);
  });

  test("is not mailed once it has been withdrawn", async () => {
    server.parts.mailer.refusal = "451 Try again later";
    const { admin, link, customer } = await sendLink();
    await admin.delete(`/public-links/${link.id}`).expect(200);
    server.parts.mailer.refusal = null;
    server.parts.clock.advance(10 * MINUTE);
    await server.parts.worker.runBackgroundJobs();
    expect(listMailedUrls(customer.email)).toEqual([]);
    expect(await admin.read(`/mails/${link.mailId}`)).toMatchObject({ status: "cancelled" });
  });

  test("ends for an address that was corrected, and a retry reaches the new one", async () => {
    server.parts.mailer.refusal = "550 No such user";
    const { admin, link, url, customer } = await sendLink();
    server.parts.mailer.refusal = null;
    const email = newEmail();
    await admin.update(`/customers/${customer.id}`, { email });
    await admin.create(`/mails/${link.mailId}/retry`);
    await server.parts.worker.runBackgroundJobs();
    expect([await readStatus(url), await readStatus(listMailedUrls(email)[0])]).toEqual([404, 200]);
  });

  test("ends at each of its URLs when it is withdrawn", async () => {
    const { admin, link, url } = await sendLink();
    const shared = await admin.create(`/public-links/${link.id}/url`);
    expect(await readStatus(shared.url)).toBe(200);
    await admin.delete(`/public-links/${link.id}`).expect(200);
    expect([await readStatus(url), await readStatus(shared.url)]).toEqual([404, 404]);
    expect(await verdictOf(admin.post(`/public-links/${link.id}/url`))).toBe(
      "409 link_unavailable",
    );
  });

  test("expires", async () => {
    const { url, sign } = await sendLink();
    server.parts.clock.advance(14 * DAY - MINUTE);
    expect(await readStatus(url)).toBe(200);
    server.parts.clock.advance(2 * MINUTE);
    await openLink(server, url).expect(404, /This link is no longer available/);
    expect(await verdictOf(sign())).toBe("404 link_unavailable");
  });

  test("ends with its maker's membership, also if they are invited back", async () => {
    const pickSender = (firm) => firm.addTechnician();
    const { admin, business, sender, url } = await sendLink({ pickSender });
    await admin.delete(`/memberships/${sender.membership.id}`);
    await admin.admit(sender, { scopeType: "business", scopeId: business.id, role: "technician" });
    expect(await readStatus(url)).toBe(404);
  });

  test.each([
    ["truncated", (url) => url.slice(0, -1)],
    ["extended", (url) => `${url}/more`],
    ["of another kind", (url) => url.replace("/sign/", "/share/")],
  ])("gives the same page for a URL that is %s", async (name, alterUrl) => {
    const { url } = await sendLink();
    await openLink(server, alterUrl(url)).expect(404, /This link is no longer available/);
  });

  test("is not changed by a GET", async () => {
    const { admin, url } = await sendLink();
    const before = await admin.create("/sync");
    await openLink(server, url).expect(200);
    expect(await admin.create("/sync")).toEqual(before);
  });

  test("is in the reader's language, and allows only this server's scripts", async () => {
    const { url } = await sendLink({ customer: { name: '"><script>x</script>' } });
    const { text, headers } = await openLink(server, url).set("Accept-Language", "ar-JO");
    expect(text).toContain('<html lang="ar" dir="rtl">');
    expect(text.match(/<script[^>]*>/g)).toEqual([
      '<script type="module" src="/public/assets/signing.js">',
    ]);
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": expect.stringMatching(/default-src 'none';.*script-src 'self';/),
      "referrer-policy": "no-referrer",
    });
  });

  test("serves the pictures on its page, and no other file", async () => {
    const { admin, business, job, url } = await sendLink();
    const photo = await makePhoto();
    const [logoKey, mediaKey, otherKey] = await Promise.all(
      [1, 2, 3].map(() => admin.upload(photo)),
    );
    await admin.update(`/businesses/${business.id}`, { logoKey });
    await admin.create(`/jobs/${job.id}/add-photo`, { mediaKey });

    const { text } = await openLink(server, url);
    for (const key of [logoKey, mediaKey]) {
      expect(text).toContain(`/pictures/${key}`);
      await openLink(server, `${url}/pictures/${key}`).expect("Content-Type", "image/webp");
    }
    expect(await readStatus(`${url}/pictures/${otherKey}`)).toBe(404);
  });

  const WHITE = { width: 200, height: 80, channels: 3, background: "white" };

  test.each([
    ["400 signature_blank", () => sharp({ create: WHITE }).png().toBuffer()],
    ["400 photo_needed", makePdf],
    ["400 file_type", () => Buffer.from("<svg onload='alert(1)'/>")],
  ])("answers %s to an upload, keeps no file and stays open", async (verdict, makePicture) => {
    const { admin, sign } = await sendLink();
    expect(await verdictOf(sign({ picture: await makePicture() }))).toBe(verdict);
    expect(await server.rows("media", { uploaderId: admin.user.id })).toEqual([]);
    expect(await verdictOf(sign())).toBe("200");
  });

  test("shows a refusal on its page", async () => {
    const { sign } = await sendLink();
    const { status, text } = await sign({ signerName: "x".repeat(81), accept: "html" });
    expect(status).toBe(400);
    expect(text).toContain('<p role="alert">Use at most 80 characters.</p>');
  });

  test("takes 20 submissions in a quarter of an hour", async () => {
    const { url, sign } = await sendLink();
    for (let count = 0; count < 20; count += 1) {
      await postToLink(server, url).accept("json").expect(400);
    }
    expect(await verdictOf(sign())).toBe("429 too_many_requests");
    expect(await verdictOf((await sendLink()).sign())).toBe("200");
  });
});
