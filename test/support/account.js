import { newId } from "@tendbook/domain/utils/ids.js";
import supertest from "supertest";

export const newEmail = () => `user-${newId().slice(-12)}@example.test`;

const bodyOf = ({ status, body, request }) => {
  if (status >= 300)
    throw new Error(`${request.method} ${request.url}: ${status} ${JSON.stringify(body)}`);
  return body;
};

/** A signed-in user of the HTTP API. `get`, `post`, `patch` and `delete` give the raw reply. */
export const toAccount = (url, { token, user }) => {
  const call = (method) => (path, body) =>
    supertest(url)[method](path).auth(token, { type: "bearer" }).send(body);
  const account = {
    url,
    token,
    user,
    get: call("get"),
    post: call("post"),
    patch: call("patch"),
    delete: call("delete"),
    sendFile: (path, bytes, filename = "file") =>
      supertest(url).post(path).auth(token, { type: "bearer" }).attach("file", bytes, { filename }),

    // These expect success, and give the body.
    create: async (path, body) => bodyOf(await account.post(path, body)),
    update: async (path, body) => bodyOf(await account.patch(path, body)),
    read: async (path) => bodyOf(await account.get(path)),
    list: async (path) => (await account.read(path)).rows,
    upload: async (bytes, name) => bodyOf(await account.sendFile("/media", bytes, name)).mediaKey,
    /** Sends one command through /sync, and gives its result. */
    push: async (name, input) => {
      const operations = [{ id: newId(), name, input, editedAt: 0 }];
      return (await account.create("/sync", { operations })).results[0];
    },
    /** Invites another account, which accepts. */
    admit: async (other, invitation) => {
      const { id } = await account.create("/memberships", {
        ...invitation,
        inviteEmail: other.user.email,
      });
      return other.create(`/memberships/${id}/accept`);
    },
  };
  return account;
};

/** Signs in as a person would. `codeFor(email)` reads their mailbox. */
export const signIn = async (url, codeFor, { email = newEmail(), ...rest } = {}) => {
  bodyOf(await supertest(url).post("/auth/code").send({ email }));
  const code = await codeFor(email);
  return toAccount(
    url,
    bodyOf(
      await supertest(url)
        .post("/auth/verify")
        .send({ email, code, ...rest }),
    ),
  );
};
