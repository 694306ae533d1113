import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { deleteAccount } from "../../../test/support/deletion.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";
import { readAccessChanges } from "../../services/backups/accessJournal.js";

const server = useServer("memory");

afterEach(() => jest.restoreAllMocks());

test("the journal holds no address, name or typed text", async () => {
  const write = jest.spyOn(server.parts.media.journal, "write");
  const { owner, item, addCoOwner } = await newHousehold(server);
  await owner.create("/share-links", { itemIds: [item.id] });
  await owner.update("/account", { displayName: "Zelda" });
  await addCoOwner();
  await deleteAccount(server, owner);

  const text = JSON.stringify(write.mock.calls);
  expect(text).toContain(owner.user.id);
  expect(text).not.toMatch(/example\.test|Zelda|Alder|Furnace/);
});

test("a deleted account's encrypted address leaves the journal", async () => {
  const { media, worker } = server.parts;
  const expectedKeys = await worker
    .runBackgroundJobs()
    .then(() => media.journal.listKeys("addresses"));
  const account = await server.signIn();
  await worker.runBackgroundJobs();
  expect(await media.journal.listKeys("addresses")).toHaveLength(expectedKeys.length + 1);

  await deleteAccount(server, account);

  expect(await media.journal.listKeys("addresses")).toEqual(expectedKeys);
});

test("a link is revoked while the journal cannot be written, and is journaled later", async () => {
  const { media, worker, clock } = server.parts;
  const { owner, item } = await newHousehold(server);
  const { id } = await owner.create("/share-links", { itemIds: [item.id] });
  const write = jest.spyOn(media.journal, "write").mockRejectedValue(new Error("EIO"));

  expect(await owner.push("revokeShareLink", { id })).toMatchObject({ status: 200 });
  await worker.runBackgroundJobs();
  write.mockRestore();
  clock.advance(2 * MINUTE);
  await worker.runBackgroundJobs();

  expect((await readAccessChanges(media.journal)).map((entry) => entry.id)).toContain(id);
});
