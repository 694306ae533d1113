export const transcribe = async (req, res) =>
  res.json({ text: await req.parts.transcriber.transcribe(req.file.buffer) });
