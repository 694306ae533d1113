import { Refusal } from "@tendbook/domain/errors/refusal.js";

const [moduleUrl] = process.argv.slice(2);

/** An error loses its class and its fields between processes, so a Refusal crosses as data. */
const toErrorReply = (error) =>
  error instanceof Refusal ? { refusal: [error.status, error.code, error.fields] } : { error };

const pendingCalls = new Map();
let callCount = 0;

const callServer = (value) =>
  new Promise((resolve, reject) => {
    callCount += 1;
    pendingCalls.set(callCount, { resolve, reject });
    process.send({ callId: callCount, value });
  });

const settleCall = ({ callId, output, error }) => {
  const { resolve, reject } = pendingCalls.get(callId);
  pendingCalls.delete(callId);
  return error ? reject(error) : resolve(output);
};

const handleRequest = async ({ input }) => {
  const { default: work } = await import(moduleUrl);
  return { output: await work(input, { callServer }) };
};

process.on("message", async (message) => {
  if (message.callId) return settleCall(message);
  process.send(await handleRequest(message).catch(toErrorReply));
  // V8 does not see native and WebAssembly memory, so it would let one request's pile on the next.
  setImmediate(globalThis.gc);
});

// A terminal and systemd signal every process of the server, which first drains its requests.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", () => process.exit());
