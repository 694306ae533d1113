/** Only the database decides the status code: without the rest, devices still sync their records. */
export const checkHealth = async (req, res) => {
  await req.parts.store.read((tx) => tx.find("feedHeads", {}, { limit: 1 }));
  const checks = await req.parts.healthChecker.check();
  res.json({ ok: Object.values(checks).every((status) => status === "ok"), checks });
};
