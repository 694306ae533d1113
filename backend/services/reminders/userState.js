/**
 * Changes the server's own columns on a user, which no device sees. `changesFor(user)` is given the
 * row under its lock, and may decline with a falsy value. Resolves to the changed row, or null.
 */
export const amendUser = ({ store }, { id, scope }, changesFor) =>
  store.write([scope], async (tx) => {
    const [user] = await tx.find("users", { id });
    const changes = user && changesFor(user);
    if (!changes) return null;
    const amended = { ...user, ...changes };
    await tx.put("users", [amended]);
    return amended;
  });
