import { readSnapshot } from "../../database/reader.js";
import { renderTenancyEndMail } from "../../views/tenancyEndMail.js";

export const mailTenancyEnd = async ({ store, mailer, publicUrl }, { userId, scopeName }) => {
  const user = await readSnapshot(store, (db) => db.get("users", userId));
  if (!user) return;
  const mail = renderTenancyEndMail({
    scopeName,
    language: user.language,
    url: `${publicUrl}/app/`,
  });
  await mailer.send({ to: user.email, ...mail });
};
