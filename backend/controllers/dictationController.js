export const getAvailability = (req, res) =>
  res.json({ available: req.parts.transcriber.isAvailable });

export const transcribe = async ({ parts: { transcriber, accountId }, file }, res) =>
  res.json({ text: await transcriber.transcribe(file.path, { accountId }) });
