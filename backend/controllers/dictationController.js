export const getAvailability = (req, res) =>
  res.json({ available: req.parts.transcriber.isAvailable });

export const transcribe = async (req, res) =>
  res.json({ text: await req.parts.transcriber.transcribe(req.file.buffer) });
