const { fork } = require("node:child_process");

module.exports = async () => {
  const server = fork(require.resolve("../../test/support/serveTour.js"));
  globalThis.tourServer = server;
  const demo = await new Promise((resolve, reject) =>
    server
      .once("message", resolve)
      .once("exit", () => reject(new Error("The server did not start."))),
  );
  process.env.TENDBOOK_DEMO = JSON.stringify(demo);
};
