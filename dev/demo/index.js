import { createActor } from "./actor.js";
import firm from "./firm.js";
import household from "./household.js";
import landlord from "./landlord.js";
import renter from "./renter.js";
import sale from "./sale.js";

/** Each story is `{ logins, seed(actors) }`, with one actor for each of its logins. */
const STORIES = [household, firm, landlord, renter, sale];

export const LOGINS = STORIES.flatMap(({ logins }) => logins);

/** Tells each story whose logins have no accounts yet. */
export const seedDemo = async (parts) => {
  for (const { logins, seed } of STORIES) {
    const told = await parts.store.read((tx) =>
      tx.find("users", { email: logins.map(({ email }) => email) }),
    );
    if (!told.length)
      await seed(await Promise.all(logins.map((login) => createActor(parts, login))));
  }
};
