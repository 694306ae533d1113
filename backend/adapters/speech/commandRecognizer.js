import { findProgram, runProgram } from "./programs.js";

/** Runs `speechCommand` with the path of a WAV file, and takes its output as the transcript. */
export const createCommandRecognizer = (speechCommand) => {
  const program = findProgram(speechCommand);
  if (!program) {
    throw new Error(
      `SPEECH_COMMAND is "${speechCommand}", but there is no such program. It takes no arguments.`,
    );
  }
  return {
    needsPhrases: false,
    recognize: async ([wavPath], { signal }) =>
      (await runProgram(program, [wavPath], signal)).trim().replace(/\s+/g, " "),
  };
};
