import { findGuests } from "@tendbook/domain/access/guests.js";
import { perform } from "../../sync/operations.js";
import { findVisible, readAs } from "../records/lists.js";

const findMemberAudiences = async (ctx, businessId) => {
  const guests = [];
  for (const membership of await findVisible(ctx, "memberships", { scopeId: businessId })) {
    guests.push(...(await findGuests(ctx.db, "memberships", membership)));
  }
  return guests.map(({ audience }) => audience);
};

/** Locks the members' audiences from the start: finding them missing would read every row again. */
export const closeFirm = async (dependencies, { user, audiences }, input) => {
  const memberAudiences = await readAs(dependencies, user, (ctx) =>
    findMemberAudiences(ctx, input.id),
  );
  const locks = [...audiences, ...memberAudiences];
  await perform(dependencies, { user, audiences: locks }, "closeBusiness", input);
};
