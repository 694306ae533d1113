import { DAY } from "@tendbook/domain/utils/dates.js";
import { newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

/** A firm has sent the report of a job on its furnace and on `otherNames`, and it is claimed. */
const fileReport = async (otherNames = []) => {
  const firm = await newFirm(server);
  const itemIds = [firm.item.id];
  for (const name of otherNames) {
    itemIds.push((await firm.admin.create("/items", { propertyId: firm.site.id, name })).id);
  }
  const { owner, home, item } = await newHousehold(server, { email: firm.customer.email });
  const job = await firm.step(await firm.jobAt("invoiced", { itemIds }), "report");
  const claim = async (choices) => {
    const [{ id }] = await owner.list("/deliveries");
    return owner.create(`/deliveries/${id}/claim`, { propertyId: home.id, choices });
  };
  const takeSteps = async (...names) => {
    for (const name of names) await firm.step(job, name);
    await server.parts.worker.runBackgroundJobs();
  };
  const duplicateId = (await claim()).placements[firm.item.id];
  return { owner, item, pieceId: firm.item.id, duplicateId, claim, takeSteps };
};

describe("a report that the firm sends again", () => {
  test("can go on the right item, once its duplicate was deleted", async () => {
    const { owner, item, pieceId, duplicateId, claim, takeSteps } = await fileReport();
    await owner.delete(`/items/${duplicateId}`);
    await takeSteps("report");
    expect(await owner.list("/deliveries")).toMatchObject([{ status: "waiting" }]);

    await claim({ [pieceId]: item.id });
    expect(await owner.list("/service-records")).toMatchObject([{ itemId: item.id }]);
    expect(await owner.list("/documents")).toMatchObject([{ itemId: item.id }]);
  });

  test("can go on the same item, once its entry was deleted", async () => {
    const { owner, duplicateId, claim, takeSteps } = await fileReport();
    await owner.delete(`/service-records/${(await owner.list("/service-records"))[0].id}`);
    await takeSteps("report");
    await claim();

    expect(await owner.list("/service-records")).toMatchObject([{ itemId: duplicateId }]);
    expect(await owner.list("/documents")).toHaveLength(1);
  });

  test.each(["in the trash", "purged"])("brings back its PDF, once that is %s", async (state) => {
    const { owner, duplicateId, takeSteps } = await fileReport();
    const [{ id }] = await owner.list("/documents");
    await owner.delete(`/documents/${id}`);
    if (state === "purged") await owner.create(`/trashed-records/${id}/purge`);
    await takeSteps("report");

    expect(await owner.list("/documents")).toMatchObject([{ itemId: duplicateId }]);
    expect(await owner.list("/trashed-records")).toEqual([]);
  });

  test("can go on a new item, while the first is in the trash", async () => {
    const { owner, pieceId, duplicateId, claim, takeSteps } = await fileReport();
    await owner.delete(`/items/${duplicateId}`);
    await takeSteps("report");
    const { placements } = await claim();

    expect(placements[pieceId]).not.toBe(duplicateId);
    expect(await owner.list("/service-records")).toMatchObject([{ itemId: placements[pieceId] }]);
  });

  test("keeps the entries that were not deleted", async () => {
    const { owner, duplicateId, claim, takeSteps } = await fileReport(["Boiler"]);
    const kept = (await owner.list("/service-records")).find(
      ({ itemId }) => itemId !== duplicateId,
    );
    await owner.delete(`/items/${duplicateId}`);
    await takeSteps("report");
    await claim();

    const records = await owner.list("/service-records");
    expect(records).toHaveLength(2);
    expect(records).toContainEqual(kept);
  });
});

describe("a later edition", () => {
  const expectVoidCopyOn = async (owner, itemId) => {
    expect(await owner.list("/service-records")).toMatchObject([{ itemId, cost: null }]);
    expect(await owner.list("/documents")).toMatchObject([
      { itemId, name: expect.stringContaining("VOID") },
    ]);
  };

  const moveCopy = async (owner, itemId) => {
    for (const path of ["/service-records", "/documents"]) {
      await owner.create(`${path}/${(await owner.list(path))[0].id}/move`, { itemId });
    }
  };

  test("follows an entry and its PDF off a duplicate that is then deleted", async () => {
    const { owner, item, duplicateId, takeSteps } = await fileReport();
    await moveCopy(owner, item.id);
    await owner.delete(`/items/${duplicateId}`);
    await takeSteps("report", "reissue");

    await expectVoidCopyOn(owner, item.id);
    expect(await owner.list("/deliveries")).toMatchObject([{ status: "claimed" }]);
  });

  test("follows them to another home", async () => {
    const { owner, takeSteps } = await fileReport();
    const cabin = await owner.create("/properties", { name: "Cabin" });
    const stove = await owner.create("/items", { propertyId: cabin.id, name: "Stove" });
    await moveCopy(owner, stove.id);
    await takeSteps("reissue");
    await expectVoidCopyOn(owner, stove.id);
  });

  test("follows a merge of their item", async () => {
    const { owner, item, duplicateId, takeSteps } = await fileReport();
    await owner.create(`/items/${duplicateId}/merge`, { intoId: item.id });
    await takeSteps("reissue");
    await expectVoidCopyOn(owner, item.id);
  });

  test("reaches an entry in the trash, which is restored without its void cost", async () => {
    const { owner, duplicateId, takeSteps } = await fileReport();
    const [{ id }] = await owner.list("/service-records");
    await owner.delete(`/service-records/${id}`);
    await takeSteps("reissue");
    await owner.create(`/trashed-records/${id}/restore`);
    await expectVoidCopyOn(owner, duplicateId);
  });

  test("reaches a PDF in the trash, which keeps its new file", async () => {
    const { owner, takeSteps } = await fileReport();
    const [{ id }] = await owner.list("/documents");
    await owner.delete(`/documents/${id}`);
    await takeSteps("reissue");
    server.parts.clock.advance(7 * DAY);
    await server.parts.worker.runPeriodicJobs();
    await owner.create(`/trashed-records/${id}/restore`);

    const { name, mediaKey } = await owner.read(`/documents/${id}`);
    expect(name).toContain("VOID");
    expect((await owner.get(`/media/${mediaKey}`)).status).toBe(200);
  });
});
