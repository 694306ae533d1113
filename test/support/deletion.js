export const freshCode = async (server, { user: { email } }) => {
  await server.anonymous.post("/auth/code").send({ email }).expect(200);
  return server.parts.mailer.codeFor(email);
};

/** Deletes an account, and waits until its files are erased. */
export const deleteAccount = async (server, account) => {
  await account.delete("/account", { code: await freshCode(server, account) }).expect(204);
  await server.parts.worker.runBackgroundJobs();
};
