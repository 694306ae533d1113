import { DAY } from "@tendbook/domain/utils/dates.js";
import { openSyncedDevice } from "../../../test/support/device.js";
import { exportOf } from "../../../test/support/exports.js";
import { makePhoto } from "../../../test/support/files.js";
import { newHousehold } from "../../../test/support/household.js";
import { addPaper } from "../../../test/support/papers.js";
import { useServer } from "../../../test/support/server.js";
import { buildTextPdf } from "../../../test/support/textFiles.js";

const server = useServer();

let owner, addCoOwner;
beforeEach(async () => void ({ owner, addCoOwner } = await newHousehold(server)));

const addPhotoPaper = async () => addPaper(owner, await makePhoto());

const addDiscardedPaper = async () => {
  const paper = await addPaper(owner, await buildTextPdf(["Cedar Hardware\nTotal 5.00"]));
  await owner.delete(`/papers/${paper.id}`);
  await server.parts.worker.runBackgroundJobs();
  return paper;
};

describe("a discarded paper", () => {
  test("leaves the inbox for the trash", async () => {
    const { id } = await addDiscardedPaper();
    expect(await owner.list("/papers")).toEqual([]);
    expect(await owner.list("/trashed-records")).toMatchObject([{ id, table: "papers" }]);
  });

  test("is read once it is restored", async () => {
    const { id, files } = await addDiscardedPaper();
    await server.parts.worker.readPapers();
    await owner.create(`/papers/${id}/restore`);
    await server.parts.worker.readPapers();
    expect(await owner.list("/papers")).toMatchObject([
      { id, files, reading: { total: ["5.00"] } },
    ]);
  });

  test("is hidden from a co-owner", async () => {
    const { id } = await addDiscardedPaper();
    await (await addCoOwner()).post(`/papers/${id}/restore`).expect(404);
  });

  test("loses its file when it is purged", async () => {
    const { id, files } = await addDiscardedPaper();
    await owner.create(`/papers/${id}/purge`);
    await server.parts.worker.runBackgroundJobs();
    await owner.get(`/media/${files[0].key}`).expect(404);
  });

  test("goes with an export into another account's trash", async () => {
    await addDiscardedPaper();
    const other = await server.signIn();
    await other.sendFile("/restore", (await exportOf(owner)).bytes).expect(200);
    const [{ id }] = await other.list("/trashed-records");
    const { files } = await other.create(`/papers/${id}/restore`);
    await other.get(`/media/${files[0].key}`).expect(200);
  });

  test("cannot be restored after 30 days", async () => {
    const { id } = await addDiscardedPaper();
    server.parts.clock.advance(31 * DAY);
    expect((await owner.post(`/papers/${id}/restore`)).body.code).toBe("trash_expired");
  });
});

test("a discard and its undo work offline", async () => {
  const paper = await addPhotoPaper();
  const device = await openSyncedDevice(server, owner);
  for (const name of ["discardPaper", "restorePaper"]) await device.run(name, { id: paper.id });
  await device.sync();
  expect(await owner.list("/papers")).toEqual([paper]);
});

test("a discard made offline leaves a photo that was joined since in the inbox", async () => {
  const [first, second] = [await addPhotoPaper(), await addPhotoPaper()];
  const device = await openSyncedDevice(server, owner);
  await device.run("discardPaper", { id: first.id, mediaKeys: [first.files[0].key] });
  await owner.create(`/papers/${first.id}/join`, { paperId: second.id });
  await device.sync();
  expect(await owner.list("/papers")).toMatchObject([{ files: second.files }]);
  expect(await owner.list("/trashed-records")).toMatchObject([{ values: { files: first.files } }]);
});
