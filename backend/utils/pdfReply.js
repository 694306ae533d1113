import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";
import { PDF } from "@tendbook/domain/features/media/files.js";

/** The language that a request asks for with `?language=`, or else the user's own. */
export const languageOf = ({ query, viewer }) =>
  LANGUAGES.includes(query.language) ? query.language : viewer.user.language;

/** Prints a page, and replies with it as a download. `name` ends in ".pdf". */
export const sendPdf = async (req, res, { html, name }) => {
  const bytes = await req.parts.printer.print(String(html));
  res.attachment(name).type(PDF).send(bytes);
};
