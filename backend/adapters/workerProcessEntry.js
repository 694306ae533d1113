import { Refusal } from "@tendbook/domain/errors/refusal.js";

const [moduleUrl] = process.argv.slice(2);

/** An error loses its class and its fields between processes, so a Refusal crosses as data. */
const toErrorReply = (error) =>
  error instanceof Refusal ? { refusal: [error.status, error.code, error.fields] } : { error };

const handleRequest = async ({ input }) => {
  const { default: work } = await import(moduleUrl);
  return { output: await work(input) };
};

process.on("message", async (request) => {
  process.send(await handleRequest(request).catch(toErrorReply));
  // V8 does not see native and WebAssembly memory, so it would let one request's pile on the next.
  setImmediate(globalThis.gc);
});

// A terminal and systemd signal every process of the server, which first drains its requests.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", () => process.exit());
