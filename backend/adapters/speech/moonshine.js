import { readFile } from "node:fs/promises";
import tokenizer from "llama-tokenizer-js";
import { env, InferenceSession, Tensor } from "onnxruntime-web";
import { SAMPLE_RATE } from "./samples.js";

// Only the package's weights are used: its code would fetch them again from a CDN.
const WEIGHTS = new URL("model/tiny/quantized/", import.meta.resolve("@moonshine-ai/moonshine-js"));

const START_TOKEN = 1;
const END_TOKEN = 2;
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];

// Ends a transcript that repeats itself, yet leaves room for numbers, at a token a digit.
const MAX_TOKENS_PER_SECOND = 10;

// The other cores stay free for requests.
env.wasm.numThreads = 1;

const open = async (name) => InferenceSession.create(await readFile(new URL(name, WEIGHTS)));

let model;
const loadModel = async () =>
  (model ??= {
    encoder: await open("encoder_model.onnx"),
    decoder: await open("decoder_model_merged.onnx"),
  });

const atFullVolume = (samples) => {
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  return samples.map((sample) => sample / peak);
};

const likeliest = (scores) =>
  scores.reduce((best, score, token) => (score > scores[best] ? token : best), 0);

const decodeGreedily = async (decoder, heard, maxTokens) => {
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith("past_key_values"));
  const empty = new Tensor("float32", [], EMPTY_CACHE_SHAPE);
  const cache = Object.fromEntries(cacheNames.map((name) => [name, empty]));
  const tokens = [];

  while (tokens.length < maxTokens) {
    const isFirst = tokens.length === 0;
    const output = await decoder.run({
      ...cache,
      encoder_hidden_states: heard,
      input_ids: new Tensor("int64", [tokens.at(-1) ?? START_TOKEN], [1, 1]),
      use_cache_branch: new Tensor("bool", [!isFirst]),
    });
    const token = likeliest(output.logits.data);
    if (token === END_TOKEN) break;
    tokens.push(token);

    // The half of the cache that describes the sound comes out of the first step only.
    for (const name of cacheNames.filter((name) => isFirst || name.includes("decoder"))) {
      cache[name] = output[name.replace("past_key_values", "present")];
    }
  }
  return tokens;
};

/** The words of one short phrase. */
export const recognise = async (samples) => {
  const { encoder, decoder } = await loadModel();
  const { last_hidden_state: heard } = await encoder.run({
    input_values: new Tensor("float32", atFullVolume(samples), [1, samples.length]),
  });
  const maxTokens = (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND;
  return tokenizer.decode(await decodeGreedily(decoder, heard, maxTokens)).trim();
};
