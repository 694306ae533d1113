import { replyWhenDone } from "@tendbook/backend/utils/slowReply.js";
import { listen } from "@tendbook/backend/utils/listen.js";
import { refused } from "@tendbook/domain/errors/refusal.js";
import express from "express";
import { createApi } from "../mobile/src/services/api.js";

const QUIET_MS = 1;

/** Resolves once the reply has begun, which it does only for slow work. */
const waitForHeaders = (res) =>
  new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!res.headersSent) return;
      clearInterval(timer);
      resolve();
    }, QUIET_MS);
  });

const sendToSlowWork = async (finishWork) => {
  const app = express().use((req, res) =>
    replyWhenDone(res, waitForHeaders(res).then(finishWork), QUIET_MS),
  );
  const { port, close } = await listen(app, { port: 0, host: "127.0.0.1" });
  const api = createApi({ baseUrl: `http://127.0.0.1:${port}` });
  return api.sendSlow({ method: "post", url: "/" }).finally(close);
};

test("the app takes slow work without a result as a success", async () =>
  expect(await sendToSlowWork(() => {})).toEqual({}));

test("the app takes a refusal after a 202 as a failure", () =>
  expect(sendToSlowWork(() => Promise.reject(refused("last_admin")))).rejects.toMatchObject({
    name: "ApiError",
    code: "last_admin",
  }));
