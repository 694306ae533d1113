import { DAY, MINUTE } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { makePhoto } from "../../../test/support/files.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { findLinkUrl, openLink, postToLink, signLink } from "../../../test/support/publicLinks.js";
import { STORES, useServer } from "../../../test/support/server.js";

/** Syncs an approval that was taken `delay` milliseconds ago. */
const approveOffline = (account, { id }, delay) => {
  const operations = [{ id: newId(), name: "approveQuote", input: { id }, editedAt: 0 }];
  return account.create("/sync", { operations, sentAt: delay });
};

describe.each(STORES)("quotes on %s", (store) => {
  const server = useServer(store);

  const issueQuote = async () => {
    const firm = await newFirm(server);
    const { admin } = firm;
    const job = await firm.jobAt("requested");
    const addLine = () => admin.create("/job-lines", { jobId: job.id, ...IGNITER });
    await addLine();
    const quote = await admin.create("/quotes", { jobId: job.id, note: "Takes an hour" });
    return {
      ...firm,
      job,
      quote,
      addLine,
      post: (action, body) => admin.post(`/quotes/${quote.id}/${action}`, body),
      readQuote: () => admin.read(`/quotes/${quote.id}`),
    };
  };

  const sendQuote = async () => {
    const issued = await issueQuote();
    const { url, mailId } = (await issued.post("send")).body;
    await server.parts.worker.runBackgroundJobs();
    const declined = { status: "declined", declineReason: "Too dear" };
    return {
      ...issued,
      url,
      mailId,
      approveByLink: () => signLink(server, url, { status: "approved" }),
      declineByLink: () => postToLink(server, url).accept("json").type("form").send(declined),
    };
  };

  describe("issuing", () => {
    test("numbers a firm's quotes in turn, and leaves the job's status", async () => {
      const { admin, job, quote } = await issueQuote();
      const later = await Promise.all([1, 2].map(() => admin.create("/quotes", { jobId: job.id })));
      const numbers = [quote, ...later].map(({ number }) => number);
      expect(numbers.sort()).toEqual(["Q-0001", "Q-0002", "Q-0003"]);
      expect((await admin.read(`/jobs/${job.id}`)).status).toBe("requested");
    });

    test.each([
      ["requested", {}, "409 quote_empty"],
      ["requested", { validUntil: "2020-01-01" }, "400 invalid_input validUntil"],
      ["in_progress", {}, "409 job_started"],
    ])("refuses a job that is %s, given %j", async (stage, input, verdict) => {
      const { admin, jobAt } = await newFirm(server);
      const job = await jobAt(stage);
      expect(await verdictOf(admin.post("/quotes", { jobId: job.id, ...input }))).toBe(verdict);
    });

    test("quotes the terms that an offline device showed, not the job's later ones", async () => {
      const { admin, job, addLine } = await issueQuote();
      await addLine();
      const terms = { lines: [IGNITER], taxRate: "0.1", currency: "USD" };
      const { content } = await admin.create("/quotes", { jobId: job.id, terms });
      expect(content.totals.total).toBe("33.00");
    });

    test("makes it searchable by its number", async () => {
      const { admin, quote } = await issueQuote();
      expect(await admin.list("/search?q=q0001")).toMatchObject([
        { table: "quotes", id: quote.id },
      ]);
    });

    test("goes on from the last number in a firm that was restored from an export", async () => {
      const { admin } = await issueQuote();
      const other = await server.signIn();
      await restoreTo(other, (await exportOf(admin)).bytes).expect(200);
      const [job] = await other.list("/jobs");
      expect((await other.create("/quotes", { jobId: job.id })).number).toBe("Q-0002");
    });
  });

  describe("sending", () => {
    test("mails the link and the PDF, with one total", async () => {
      const { customer, url } = await sendQuote();
      const [mail] = server.parts.mailer.to(customer.email);
      expect(mail).toMatchObject({
        subject: "Quote Q-0001 from Harbor Heating",
        text: expect.stringContaining("Total: $33.00"),
        attachments: [{ filename: "Q-0001 Harbor Heating.pdf" }],
      });
      expect(findLinkUrl(mail)).toBe(url);
      const content = /Q-0001.*No heat.*Igniter.*\$33\.00.*Takes an hour/s;
      expect(server.parts.printer.pages.at(-1)).toMatch(content);
      await openLink(server, url).expect(200, content);
    });

    test("prints the customer's corrected address", async () => {
      const { admin, customer, post } = await issueQuote();
      await admin.update(`/customers/${customer.id}`, { email: "corrected@example.test" });
      await openLink(server, (await post("send")).body.url).expect(200, /corrected@example/);
    });

    test("shows a refused mail to the firm, and a retry sends it", async () => {
      server.parts.mailer.refusal = "550 Mailbox full";
      const { admin, customer, mailId } = await sendQuote();
      expect(await admin.read(`/mails/${mailId}`)).toMatchObject({ failure: "mail_refused" });
      server.parts.mailer.refusal = null;
      await admin.create(`/mails/${mailId}/retry`);
      await server.parts.worker.runBackgroundJobs();
      await openLink(server, findLinkUrl(server.parts.mailer.to(customer.email)[0])).expect(200);
    });
  });

  describe("an answer by link", () => {
    test("approves with a signature, and the office is told", async () => {
      const { admin, quote, approveByLink, readQuote } = await sendQuote();
      expect((await approveByLink()).body).toMatchObject({ status: "approved", total: "33.00" });
      expect(await readQuote()).toMatchObject({
        answerMethod: "link",
        signerName: "Dana at home",
        signatureKey: expect.any(String),
      });
      await server.parts.worker.runBackgroundJobs();
      const notices = await admin.list("/notices");
      expect(notices).toMatchObject([{ kind: "quoteAnswered", recordId: quote.id }]);
    });

    test("leaves the lines on the job, which still needs its own signature", async () => {
      const { admin, job, step, sign, approveByLink } = await sendQuote();
      await approveByLink();
      await step(job, "start");
      expect(await verdictOf(admin.post(`/jobs/${job.id}/complete`))).toBe("409 signature_needed");
      await sign(job);
      expect((await step(job, "complete")).total).toBe("33.00");
    });

    test("declines with a reason", async () => {
      const { declineByLink, readQuote } = await sendQuote();
      await declineByLink().expect(200);
      expect(await readQuote()).toMatchObject({ status: "declined", declineReason: "Too dear" });
    });

    test.each([
      [{}, "400 invalid_input status"],
      [{ status: "withdrawn" }, "400 invalid_input status"],
      [{ status: "approved", signerName: "Dana" }, "400 file_missing"],
    ])("of %j is refused", async (body, verdict) => {
      const { url } = await sendQuote();
      expect(await verdictOf(postToLink(server, url).accept("json").send(body))).toBe(verdict);
    });

    test("counts once", async () => {
      const { url, approveByLink, declineByLink } = await sendQuote();
      await approveByLink();
      expect(await verdictOf(declineByLink())).toBe("410 link_used");
      await openLink(server, url).expect(410, /The quote is approved/);
    });

    test.each([
      ["410 quote_outdated", /prices have changed/, ({ addLine }) => addLine()],
      ["410 job_started", /already begun/, ({ job, step }) => step(job, "start")],
      ["410 job_cancelled", /job was cancelled/, ({ job, step }) => step(job, "cancel")],
      ["410 quote_answered", /quote is declined/, ({ post }) => post("decline")],
      ["410 quote_expired", /quote expired on/, () => server.parts.clock.advance(31 * DAY)],
      ["404 link_unavailable", /no longer available/, ({ post }) => post("withdraw")],
    ])("gets %s once it is too late", async (verdict, message, overtakeQuote) => {
      const sent = await sendQuote();
      await overtakeQuote(sent);
      expect(await verdictOf(sent.approveByLink())).toBe(verdict);
      await openLink(server, sent.url).expect(message);
    });

    test("is refused for a quote that a newer one replaced", async () => {
      const { admin, job, approveByLink, readQuote } = await sendQuote();
      await admin.create("/quotes", { jobId: job.id });
      expect(await verdictOf(approveByLink())).toBe("404 link_unavailable");
      expect((await readQuote()).status).toBe("withdrawn");
    });
  });

  describe("an answer on a device", () => {
    test("prints how it was given, and the lines as they were quoted", async () => {
      const { admin, quote, post, addLine } = await issueQuote();
      await post("approve", { signatureKey: await admin.upload(await makePhoto()) }).expect(200);
      await addLine();
      await admin.get(`/quotes/${quote.id}/pdf`).expect(200);
      expect(server.parts.printer.pages.at(-1)).toMatch(/Approved by.*Signed in person.*\$33\.00/s);
    });

    test("is announced to the admins, and not to whoever took it", async () => {
      const { admin, quote, addTechnician } = await issueQuote();
      const technician = await addTechnician();
      await technician.create(`/quotes/${quote.id}/approve`);
      await server.parts.worker.runBackgroundJobs();
      const listNotices = (account) => account.list(`/notices?recordId=${quote.id}`);
      expect([await listNotices(admin), await listNotices(technician)]).toMatchObject([[{}], []]);
    });

    test("turns a decline into an approval, but not the reverse", async () => {
      const { post, readQuote } = await issueQuote();
      await post("decline", { declineReason: "Too dear" }).expect(200);
      await post("approve").expect(200);
      expect(await verdictOf(post("decline"))).toBe("409 quote_answered");
      expect(await readQuote()).toMatchObject({ status: "approved", declineReason: null });
    });

    test("adds a signature to an approval that came by phone", async () => {
      const { admin, post, readQuote } = await issueQuote();
      const signatureKey = await admin.upload(await makePhoto());
      for (const body of [{}, { signatureKey }, {}]) await post("approve", body).expect(200);
      expect(await readQuote()).toMatchObject({ answerMethod: "device", signatureKey });
    });

    test("that syncs late does not undo a decline of a later day", async () => {
      const { admin, quote, post, readQuote } = await issueQuote();
      server.parts.clock.advance(2 * DAY);
      await post("decline").expect(200);
      await approveOffline(admin, quote, DAY);
      expect((await readQuote()).status).toBe("declined");
    });

    test("is kept after the job's start only if it was given offline before it", async () => {
      const { admin, job, quote, step, post, readQuote } = await issueQuote();
      server.parts.clock.advance(60 * MINUTE);
      await step(job, "start");
      expect(await verdictOf(post("approve"))).toBe("409 job_started");

      await approveOffline(admin, quote, 30 * MINUTE);
      expect((await readQuote()).status).toBe("approved");
    });
  });
});
