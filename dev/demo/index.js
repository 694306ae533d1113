import { createActor } from "./actor.js";
import household from "./household.js";

/** Each story is `{ logins, seed(actors) }`, with one actor for each of its logins. */
const STORIES = [household];

export const LOGINS = STORIES.flatMap(({ logins }) => logins);

/** Tells each story whose first login has no account yet. */
export const seedDemo = async (parts) => {
  for (const { logins, seed } of STORIES) {
    const told = await parts.store.read((tx) => tx.find("users", { email: logins[0].email }));
    if (!told.length)
      await seed(await Promise.all(logins.map((login) => createActor(parts, login))));
  }
};
