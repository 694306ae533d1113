import { lastCodeIn } from "../support/fakeMailer.js";
import { newHousehold } from "../support/household.js";

const readCode = (server, email) => lastCodeIn(server.smtp.to(email));

export const signInAgain = (server, account) => server.signIn({ email: account.user.email });

const fetchPage = (server, url) => fetch(server.url + new URL(url).pathname);

export const fetchStatus = async (server, url) => (await fetchPage(server, url)).status;

export const fetchText = async (server, url) => (await fetchPage(server, url)).text();

export const endMembership = (account, { id }) => account.push("endMembership", { id });

export const deleteAccount = async (server, account) => {
  await account.create("/account/deletion-code");
  await account.delete("/account", { code: readCode(server, account.user.email) }).expect(204);
};

export const changeEmail = async (server, account, email) => {
  await account.create("/account/email/codes", { email });
  const codes = { oldCode: readCode(server, account.user.email), newCode: readCode(server, email) };
  await account.create("/account/email", { email, ...codes });
};

export const shareNewItem = async (server) => {
  const { owner, home, item } = await newHousehold(server);
  const work = { itemId: item.id, kind: "repair", date: "2024-05-01" };
  const entry = await owner.create("/service-records", { ...work, summary: "Key under the mat" });
  const link = await owner.create("/share-links", { itemIds: [item.id] });
  return { owner, home, item, entry, link, url: link.url };
};
