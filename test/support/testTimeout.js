// The runner has no timeout of its own, so a test that hangs would hold the run for ever.

const TIMEOUT_MS = 300_000;

let previousTest;

setInterval(() => {
  const { testPath, currentTestName } = expect.getState();
  const currentTest = `"${currentTestName}" in ${testPath}`;
  if (currentTest === previousTest) {
    throw new Error(`No test has started for ${TIMEOUT_MS} ms. The last was ${currentTest}.`);
  }
  previousTest = currentTest;
}, TIMEOUT_MS).unref();
