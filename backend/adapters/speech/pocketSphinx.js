import { existsSync, realpathSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { buildLanguageModel } from "./languageModel.js";
import { findProgram, runProgram } from "./programs.js";
import { convertSpokenNumbers } from "./spokenNumbers.js";
import { adoptTradeTerms } from "./tradeTerms.js";

const DICTIONARY_FROM_PROGRAM = "../../share/pocketsphinx/model/en-us/cmudict-en-us.dict";
const TRADE_DICTIONARY = new URL("./tradeTerms.dict", import.meta.url);

const WAV_HEADER_BYTES = 44;
const HYPOTHESIS_COUNT = 40;
const BEST_HYPOTHESIS_WEIGHT = 10;

// The second pass has a few hundred words to choose from, so it can afford to prune very little.
const SECOND_PASS_OPTIONS = {
  fwdflat: "no",
  bestpath: "no",
  pl_window: 0,
  topn: 8,
  beam: 1e-90,
  pbeam: 1e-90,
  wbeam: 1e-60,
  lpbeam: 1e-80,
  lponlybeam: 1e-60,
};

const toArguments = (options) =>
  Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);

/** Each line holds words, then a score or "(name score)". */
const readHypotheses = async (filePath) =>
  (await readFile(filePath, "utf8"))
    .split("\n")
    .map((line) => line.replace(/(\(.*|-?\d+)$/, "").trim())
    .filter(Boolean);

/**
 * The first pass uses the general English model, which rarely expects a trade's words. The second
 * expects them strongly and knows little grammar, so only its trade terms are taken.
 */
const recognizePhrase = async (wavPath, { dictionaryPath, runPass }) => {
  const { dir, name } = path.parse(wavPath);
  const getPath = (extension) => path.join(dir, name + extension);
  const decode = async (options) => {
    const input = { adcin: "yes", adchdr: WAV_HEADER_BYTES, cepdir: dir, cepext: ".wav" };
    const files = { ctl: getPath(".ctl"), hyp: getPath(".hyp") };
    await runPass(toArguments({ ...input, ...files, ...options }));
    return (await readHypotheses(files.hyp))[0];
  };

  await writeFile(getPath(".ctl"), `${name}\n`);
  const best = await decode({ nbest: HYPOTHESIS_COUNT, nbestdir: dir, nbestext: ".nbest" });
  if (!best) return "";
  const hypotheses = [
    ...Array(BEST_HYPOTHESIS_WEIGHT).fill(best),
    ...(await readHypotheses(getPath(".nbest"))),
  ];
  await writeFile(getPath(".lm"), buildLanguageModel(hypotheses));
  const alternative = await decode({
    ...SECOND_PASS_OPTIONS,
    lm: getPath(".lm"),
    dict: dictionaryPath,
  });
  return adoptTradeTerms(best, alternative ?? best);
};

const capitalize = (text) => text.replace(/^[a-z]|\bi\b/g, (letter) => letter.toUpperCase());

/** Returns null unless PocketSphinx is on the PATH and its English model is installed. */
export const findPocketSphinx = ({ takeTurn }) => {
  const program = findProgram("pocketsphinx_batch");
  const dictionary = program && path.join(realpathSync(program), DICTIONARY_FROM_PROGRAM);
  if (!dictionary || !existsSync(dictionary)) return null;

  const recognize = async (wavPaths, { directory, accountId, signal }) => {
    const dictionaryPath = path.join(directory, "words.dict");
    await writeFile(dictionaryPath, [await readFile(dictionary), await readFile(TRADE_DICTIONARY)]);
    const runPass = (args) => takeTurn(() => runProgram(program, args, signal), { accountId });
    const texts = [];
    for (const wavPath of wavPaths) {
      texts.push(await recognizePhrase(wavPath, { dictionaryPath, runPass }));
    }
    return capitalize(convertSpokenNumbers(texts.filter(Boolean).join(" ")));
  };

  return { needsPhrases: true, recognize };
};
