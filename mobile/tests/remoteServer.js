import supertest from "supertest";
import { toAccount } from "../../test/support/account";

const { apiUrl, controlUrl } = JSON.parse(process.env.TENDBOOK_DEMO);

/** The server that startServer.cjs runs, in the shape that the builders in test/support take. */
export const server = {
  url: apiUrl,
  anonymous: supertest(apiUrl),
  signIn: async (profile = {}) => {
    const { body } = await supertest(controlUrl).post("/sessions").send(profile).expect(200);
    return toAccount(apiUrl, body);
  },
  runBackgroundJobs: () => supertest(controlUrl).post("/background-jobs").expect(200),
  readMailedCode: async (email) =>
    (await supertest(controlUrl).get(`/codes/${email}`).expect(200)).body,
};
