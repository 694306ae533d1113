import { scryptSync } from "node:crypto";
import { useUpgradedServer } from "./version1.js";

const ANSWER = { email: "owner@example.test", code: "123456" };

const server = useUpgradedServer(({ signInCodes }) => {
  const row = signInCodes.find(({ id }) => id === ANSWER.email);
  Object.assign(row, {
    codeHash: scryptSync(ANSWER.code, row.salt, 32).toString("hex"),
    triesLeft: 5,
  });
});

test("a code that version 1 mailed works after the upgrade", async () => {
  expect((await server.anonymous.post("/auth/verify").send(ANSWER)).status).toBe(200);
});
