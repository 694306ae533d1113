export const checkHealth = async (req, res) => {
  await req.parts.store.read((tx) => tx.find("feedHeads", {}, { limit: 1 }));
  res.json({ ok: true });
};
