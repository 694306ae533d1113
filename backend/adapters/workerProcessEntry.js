import handleRequest from "./workerEntry.js";

process.on("message", async (request) =>
  process.send(await handleRequest(request).catch((error) => ({ error }))),
);

// A terminal and systemd signal every process of the server, which first drains its requests.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", () => process.exit());
