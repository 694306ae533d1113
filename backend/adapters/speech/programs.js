import { execFile } from "node:child_process";
import { promisify } from "node:util";
import which from "which";

const MAX_OUTPUT_BYTES = 1024 * 1024;

export const findProgram = (name) => which.sync(name, { nothrow: true });

/** Runs a program with no shell, and resolves to its standard output. `signal` kills it. */
export const runProgram = async (program, args, signal) => {
  signal.throwIfAborted();
  const running = promisify(execFile)(program, args, { maxBuffer: MAX_OUTPUT_BYTES });
  // execFile's own `signal` option sends SIGTERM, which a program may ignore.
  const kill = () => {
    for (const stream of running.child.stdio) stream.destroy();
    running.child.kill("SIGKILL");
  };
  signal.addEventListener("abort", kill);
  running.child.stdin.end();
  try {
    return (await running).stdout;
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    signal.removeEventListener("abort", kill);
  }
};
