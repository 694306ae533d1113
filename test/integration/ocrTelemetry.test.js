import { mkdir, readdir, readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { runProgram, useTemporaryDirectory } from "./support/programs.js";

// ONNX Runtime's telemetry is native code, which only a trace of system calls can observe.

const SCRIPT_PATH = fileURLToPath(new URL("fixtures/readFiles.js", import.meta.url));

const resolvePath = useTemporaryDirectory();

beforeAll(async () => {
  await mkdir(resolvePath("home"));
  const traceArgs = [
    "-f",
    "--seccomp-bpf",
    "-e",
    "trace=socket,execve",
    "-o",
    resolvePath("trace"),
  ];
  // Not the inherited environment, where a variable such as CI could turn telemetry off.
  const env = { PATH: process.env.PATH, HOME: resolvePath("home") };
  const output = await runProgram("strace", [...traceArgs, process.execPath, SCRIPT_PATH], { env });
  expect(JSON.parse(output)).toEqual({ model: "WTW5100HW0", lineCount: 1 });
});

test("reading a label and a scan opens no network socket", async () => {
  const trace = await readFile(resolvePath("trace"), "utf8");
  expect(trace).toContain("--wasm-max-mem-pages");
  expect(trace).not.toContain("socket(AF_INET");
});

test("reading stores no telemetry events or device id", async () => {
  const names = await readdir(resolvePath("home"), { recursive: true });
  expect(names.filter((name) => /microsoft|onnx/i.test(name))).toEqual([]);
});
