import { purgeScope } from "@tendbook/domain/commands/rows.js";
import { DAY, plusDays } from "@tendbook/domain/utils/dates.js";
import { readPdf } from "../../../test/pdfText.js";
import { newEmail } from "../../../test/support/account.js";
import { makePhoto } from "../../../test/support/files.js";
import { IGNITER, newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { STORES, usePrintingServer } from "../../../test/support/server.js";
import { writeRecords } from "../../sync/unitOfWork.js";

describe.each(STORES)("the customer's copy on %s", (store) => {
  const server = usePrintingServer(store);
  const settle = () => server.parts.worker.runBackgroundJobs();

  /** A firm, and its customer with a home of their own. */
  const meet = async (given) => {
    const firm = await newFirm(server, given);
    const { owner, home, item } = await newHousehold(server, { email: firm.customer.email });
    const report = async (fields) => firm.step(await firm.jobAt("invoiced", fields), "report");
    const claim = async (job, input) => {
      const [{ id }] = await owner.list(`/deliveries?jobId=${job.id}`);
      return owner.post(`/deliveries/${id}/claim`, { propertyId: home.id, ...input });
    };
    const reissue = async (job) => {
      await firm.step(job, "reissue");
      await firm.admin.create("/job-lines", { jobId: job.id, ...IGNITER });
      await firm.sign(job);
      await firm.step(job, "invoice");
      await settle();
    };
    const receiptText = async () => {
      const [receipt, ...others] = await owner.list("/documents");
      expect([receipt.type, others]).toEqual(["receipt", []]);
      return (await readPdf(await owner.read(`/media/${receipt.mediaKey}`))).text;
    };
    return { firm, owner, item, report, claim, reissue, receiptText };
  };

  test("waits for years, even for someone with no account, and outlives the firm", async () => {
    const { admin, business, customer, jobAt, step } = await newFirm(server);
    const photoKeys = [await admin.upload(await makePhoto())];
    await step(await jobAt("invoiced", { photoKeys }), "report");
    await writeRecords(server.parts, [business.scope], (ledger) =>
      purgeScope(ledger, business.scope),
    );
    server.parts.clock.advance(3 * 365 * DAY);
    await server.parts.worker.runPeriodicJobs();

    const { owner, home } = await newHousehold(server, { email: customer.email });
    const [{ id, pdf }] = await owner.list("/deliveries");
    await owner.create(`/deliveries/${id}/claim`, { propertyId: home.id });
    await settle();

    const [record] = await owner.list("/service-records");
    expect(record).toMatchObject({ cost: "33.00", provider: "Harbor Heating", photoKeys });
    expect(await owner.read(`/items/${record.itemId}`)).toMatchObject({ serial: "4519A12345" });
    expect((await owner.get(`/media/${photoKeys[0]}`)).status).toBe(200);
    expect((await owner.get(`/media/${pdf.mediaKey}`)).type).toBe("application/pdf");
  });

  test("is matched by serial, keeps its currency, is filed once and tells the firm nothing", async () => {
    const { firm, owner, item, report, claim, receiptText } = await meet({
      business: { currency: "EUR" },
    });
    await owner.update(`/items/${item.id}`, { serial: "4519-a12345" });
    const job = await report();
    const { feeds } = await firm.admin.create("/sync");
    await Promise.all([claim(job), claim(job)]);
    await settle();

    expect(await owner.list("/items")).toHaveLength(1);
    expect(await owner.list("/service-records")).toMatchObject([
      { itemId: item.id, jobId: job.id, cost: "33.00", currency: "EUR" },
    ]);
    expect(await receiptText()).toContain("Total €33.00");
    expect((await firm.admin.create("/sync")).feeds).toEqual(feeds);
    expect(await firm.admin.list(`/deliveries?jobId=${job.id}`)).toEqual([]);
    expect(await firm.admin.list(`/service-records?jobId=${job.id}`)).toHaveLength(1);
  });

  test("remembers which item the customer chose, and completes their task of the same name", async () => {
    const { firm, owner, item, report, claim } = await meet();
    await claim(await report(), { choices: { [firm.item.id]: item.id } });
    const filter = { title: "Replace filter", intervalDays: 90 };
    const own = await owner.create("/tasks", {
      ...filter,
      itemId: item.id,
      nextDueDate: "2020-01-01",
    });
    const { id } = await firm.admin.create("/tasks", { ...filter, itemId: firm.item.id });
    const job = await firm.jobAt("completed");
    await firm.step(job, "work", { itemId: firm.item.id, taskIds: [id] });
    await claim(await firm.step(job, "report"));

    expect(await owner.list(`/service-records?itemId=${item.id}`)).toHaveLength(2);
    expect((await owner.read(`/tasks/${own.id}`)).nextDueDate).toBe(
      plusDays(job.completedDate, 90),
    );
  });

  const TUNE_UP = { title: "Annual tune-up", intervalMonths: 12, nextDueDate: "2099-10-07" };

  test("copies the equipment's warranty to a new item", async () => {
    const { firm, owner, report, claim } = await meet();
    const warranty = { provider: "Carrier", startDate: "2020-10-07", endDate: "2099-10-07" };
    await firm.admin.create("/warranties", { ...warranty, itemId: firm.item.id });
    const { placements } = (await claim(await report())).body;

    const itemId = placements[firm.item.id];
    expect(await owner.list(`/warranties?itemId=${itemId}`)).toMatchObject([warranty]);
  });

  test("copies the equipment's tasks to a new item once, across a reissue", async () => {
    const { firm, owner, report, claim, reissue } = await meet();
    await firm.admin.create("/tasks", { ...TUNE_UP, itemId: firm.item.id });
    const job = await report();
    const { placements } = (await claim(job)).body;
    await reissue(job);

    const itemId = placements[firm.item.id];
    expect(await owner.list(`/tasks?itemId=${itemId}`)).toMatchObject([TUNE_UP]);
  });

  test.each([{ intervalDays: 90 }, { intervalMonths: 12 }])(
    "gives a copied task of %j that the job completed the firm's next due date",
    async (interval) => {
      const { firm, owner, claim } = await meet();
      const itemId = firm.item.id;
      const task = await firm.admin.create("/tasks", {
        ...interval,
        itemId,
        title: "Tune-up",
        nextDueDate: plusDays(server.parts.clock.now().slice(0, 10), -300),
      });
      const job = await firm.jobAt("signed");
      await firm.step(job, "work", { itemId, taskIds: [task.id] });
      for (const stepName of ["complete", "invoice", "report"]) await firm.step(job, stepName);
      const { placements } = (await claim(job)).body;

      const { nextDueDate, lastDoneDate } = await firm.admin.read(`/tasks/${task.id}`);
      expect(await owner.list(`/tasks?itemId=${placements[itemId]}`)).toMatchObject([
        { nextDueDate, lastDoneDate },
      ]);
    },
  );

  test("adds no task to an item that the customer already has", async () => {
    const { firm, owner, item, report, claim } = await meet();
    await firm.admin.create("/tasks", { ...TUNE_UP, itemId: firm.item.id });
    const expectedTasks = await owner.list("/tasks");
    await claim(await report(), { choices: { [firm.item.id]: item.id } });

    expect(await owner.list("/tasks")).toEqual(expectedTasks);
  });

  test("files work on no equipment under an item of its own", async () => {
    const { owner, report, claim } = await meet();
    await claim(await report({ itemIds: [] }));

    const [{ itemId, cost }] = await owner.list("/service-records");
    expect([(await owner.read(`/items/${itemId}`)).name, cost]).toEqual(["General work", "33.00"]);
  });

  test("follows a reissue once, and loses its cost when the job is cancelled", async () => {
    const { firm, owner, report, claim, reissue, receiptText } = await meet();
    const job = await report();
    await claim(job);
    await reissue(job);
    expect(await owner.list("/service-records")).toMatchObject([{ cost: "66.00" }]);

    await firm.step(job, "report");
    expect(await owner.list("/deliveries")).toMatchObject([{ status: "claimed" }]);
    expect(await owner.list("/items")).toHaveLength(2);
    expect(await receiptText()).toMatch(/INV-0002.*Total \$66\.00/);

    await firm.step(job, "cancel");
    await settle();
    expect(await owner.list("/service-records")).toMatchObject([{ cost: null }]);
    expect(await receiptText()).toContain("Do not pay it");
  });

  test("of an uninvoiced job loses its cost when the job is cancelled", async () => {
    const { firm, owner, claim } = await meet();
    const job = await firm.step(await firm.jobAt("completed"), "report");
    await claim(job);
    await firm.step(job, "cancel");
    await settle();

    expect(await owner.list("/service-records")).toMatchObject([{ cost: null }]);
  });

  test("is the report that was mailed after a void invoice, not that invoice", async () => {
    const { firm, owner } = await meet();
    const job = await firm.step(await firm.jobAt("invoiced"), "reissue");
    await firm.step(job, "report");
    await settle();

    const [{ sheet }] = await owner.list("/deliveries");
    expect(sheet.number).toBeUndefined();
  });

  test("is not matched to an item that the customer has since replaced", async () => {
    const { firm, owner, item, report, claim } = await meet();
    await claim(await report(), { choices: { [firm.item.id]: item.id } });
    await owner.create(`/items/${item.id}/replace`, {});
    await claim(await report());

    expect(await owner.list(`/service-records?itemId=${item.id}`)).toHaveLength(1);
  });

  test("a reissue that names other equipment moves the record and the receipt", async () => {
    const { firm, owner, report, claim, receiptText } = await meet();
    const job = await report();
    await claim(job);
    const boiler = await firm.admin.create("/items", { propertyId: firm.site.id, name: "Boiler" });
    await firm.step(job, "reissue");
    await firm.admin.update(`/jobs/${job.id}`, { itemIds: [boiler.id] });
    await firm.step(job, "invoice");
    await settle();

    const { id: itemId } = (await owner.list("/items")).find(({ name }) => name === "Boiler");
    expect(await owner.list("/service-records")).toMatchObject([{ itemId, cost: "33.00" }]);
    expect(await receiptText()).toContain("Boiler");
  });

  test("a reissue does not bring back what the customer deleted", async () => {
    const { owner, report, claim, reissue } = await meet();
    const job = await report();
    await claim(job);
    const [{ itemId }] = await owner.list("/service-records");
    await owner.delete(`/items/${itemId}`);
    await owner.create(`/items/${itemId}/purge`);
    await reissue(job);

    expect(await owner.list("/items")).toHaveLength(1);
    expect(await owner.list("/service-records")).toEqual([]);
  });

  test("correcting the address withdraws what is unclaimed, and the old one hears no more", async () => {
    const { firm, owner, report, claim, reissue } = await meet();
    const claimed = await report();
    await claim(claimed);
    const unclaimed = await report();
    const [{ pdf }] = await owner.list(`/deliveries?jobId=${unclaimed.id}`);
    const email = newEmail();
    await firm.admin.update(`/customers/${firm.customer.id}`, { email });
    await reissue(claimed);

    expect(await owner.list("/deliveries")).toMatchObject([{ jobId: claimed.id }]);
    expect((await owner.get(`/media/${pdf.mediaKey}`)).status).toBe(404);
    expect(await owner.list("/service-records")).toMatchObject([{ cost: "33.00" }]);

    await firm.step(unclaimed, "report");
    const rightful = await server.signIn({ email });
    expect(await rightful.list("/deliveries")).toMatchObject([{ jobId: unclaimed.id }]);
  });

  test("goes into one home only, never a firm's site, and can be turned down", async () => {
    const { owner, report, claim } = await meet();
    const { site } = await newFirm(server, { admin: owner });
    const cabin = await owner.create("/properties", { name: "Cabin" });
    const job = await report();

    expect((await claim(job, { propertyId: site.id })).status).toBe(400);
    expect((await claim(job)).status).toBe(200);
    expect((await claim(job, { propertyId: cabin.id })).body.code).toBe("already_claimed");

    const [unwanted] = await owner.list(`/deliveries?jobId=${(await report()).id}`);
    await owner.delete(`/deliveries/${unwanted.id}`);
    await settle();
    expect(await owner.list("/deliveries")).toHaveLength(1);
    expect(await server.rows("media", { id: unwanted.pdf.mediaKey })).toEqual([]);
  });
});
