import { changeEmail } from "../../../test/support/emailChange.js";
import { newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";
import { finishDatabaseRestore } from "../../services/backups/databaseRestore.js";
import { replayAccessChanges } from "../../services/backups/replay.js";

const server = useServer();

test("replaying changes that the database already has changes nothing", async () => {
  const { owner, home, addCoOwner } = await newHousehold(server);
  const partner = await addCoOwner();
  await owner.push("endMembership", { id: partner.membership.id });
  await owner.admit(partner, { scopeType: "property", scopeId: home.id, role: "viewer" });
  await changeEmail(server, partner);
  await server.parts.worker.runBackgroundJobs();
  const expectedReply = await partner.create("/sync");

  await replayAccessChanges(server.parts);

  expect(await partner.create("/sync")).toEqual(expectedReply);
});

test("a restore that is interrupted and run again skips invoice numbers once", async () => {
  const { business } = await newFirm(server);
  const restore = () => finishDatabaseRestore(server.parts, { skipCount: 10 });
  jest.spyOn(server.parts.media.journal, "listKeys").mockRejectedValueOnce(new Error("EIO"));

  await expect(restore()).rejects.toThrow("EIO");
  await restore();

  expect(await server.rows("businesses", { id: business.id })).toMatchObject([{ lastInvoice: 10 }]);
});
