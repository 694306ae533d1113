import { createHmac } from "node:crypto";

// The journal must hold no e-mail address, so it holds an alias: a hash under a key that only the
// database has. An account that a database restore takes from the journal has the alias as its
// address until its owner signs in.

const ALIAS_SUFFIX = "@restored.invalid";

/** A migration creates the key. A store without migrations has none, and has no backups either. */
export const loadAliasKey = async (db) => (await db.find("aliasKeys", {}))[0] ?? { secret: "" };

export const getAlias = ({ secret }, email) =>
  email.endsWith(ALIAS_SUFFIX)
    ? email
    : createHmac("sha256", secret).update(email).digest("hex").slice(0, 32) + ALIAS_SUFFIX;

/** Returns the user who has `email` or its alias as their address. */
export const findUserByAddress = async (db, email) => {
  const alias = getAlias(await loadAliasKey(db), email);
  const users = await db.find("users", { email: [email, alias] });
  return users.find((user) => user.email === email) ?? users[0];
};
