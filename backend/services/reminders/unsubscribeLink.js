import { applyOperation } from "../../sync/operations.js";
import { renderUnsubscribePage } from "../../views/unsubscribePage.js";
import { defineLink } from "../links/defineLink.js";

const TURN_DIGEST_OFF = { name: "editReminderSettings", input: { byEmail: false } };

/** Its token is stored on the user as it is, since every digest repeats it. It shows nothing. */
export const unsubscribeLink = defineLink({
  path: "/public/unsubscribe/:token",
  findLink: async (db, unsubscribeToken) => (await db.find("users", { unsubscribeToken }))[0],
  load: ({ link: user }) => ({ user, language: user.language }),
  renderPage: (subject, page) => renderUnsubscribePage("asking", page),
  submit: (ctx, { user }) => applyOperation(ctx, user, TURN_DIGEST_OFF),
  renderResult: (subject, page) => renderUnsubscribePage("done", page),
  renderUnavailable: (page) => renderUnsubscribePage("unknown", page),
});
