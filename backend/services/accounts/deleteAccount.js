import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { endHandover } from "@tendbook/domain/features/handovers/commands/offers.js";
import {
  checkFreeToGo,
  removeViewer,
} from "@tendbook/domain/features/members/commands/departure.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { findVisible, readAs } from "../records/lists.js";
import { spendCodes } from "./codes.js";
import { eraseTraces } from "./traces.js";

/** Lets go of other people's records that are shown to the viewer by name. */
const stopBeingGuest = async (ctx) => {
  const { user } = ctx.viewer;
  const offers = await findVisible(ctx, "handovers", { buyerEmail: user.email, status: "offered" });
  for (const offer of offers) await endHandover.run(ctx, offer);

  for (const { id } of await findVisible(ctx, "inspections", {})) {
    const inspection = await ctx.db.get("inspections", id);
    const keeperIds = inspection.keeperIds.filter((keeper) => keeper !== user.id);
    ctx.db.put("inspections", { ...inspection, keeperIds });
  }
};

/** Inside `writeRecords`: removes `user` with all that is theirs alone. */
export const eraseAccount = async (unitOfWork, user) => {
  const { db, now } = unitOfWork;
  const getToday = () => dateIn(now, user.timeZone);
  const viewer = await loadViewer(db, user);
  const ctx = { ...unitOfWork, getToday, viewer, receivedAt: now, onServer: true };
  await stopBeingGuest(ctx);
  await removeViewer(ctx);
  unitOfWork.beforeCommit((tx, { changes }) => eraseTraces(tx, user, changes));
  const unattachedFiles = await db.find("media", { uploaderId: user.id, attached: false });
  unitOfWork.emit("filesReleased", { keys: unattachedFiles.map(({ id }) => id) });
};

/** Deletes an account in one transaction. The files that it frees are erased right after. */
export const deleteAccount = async (dependencies, { user, audiences }, { code }) => {
  // First, so that a refusal does not use the code up.
  await readAs(dependencies, user, checkFreeToGo);
  await spendCodes(dependencies, [{ email: user.email, code }]);
  await writeRecords(dependencies, audiences, (unitOfWork) => eraseAccount(unitOfWork, user));
};
