// Builds the bigram model of PocketSphinx's second pass, in ARPA format.
import { splitWords, TRADE_TERMS } from "./tradeTerms.js";

// A misheard term often swallows the short word beside it.
const FUNCTION_WORDS = splitWords(
  "a an and at by for from has i in is it new not of on so the to up was with",
).map((word) => [word]);

const WEIGHTS = { hypotheses: 0.07, tradeTerms: 0.85, functionWords: 0.08 };
// A lower weight makes the second pass repeat the errors of the first.
const BACKOFF_WEIGHT = 0.98;

const addTo = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

const formatLog = (probability) => Math.log10(probability).toFixed(4);

const countNgrams = (corpora) => {
  const unigrams = new Map();
  const bigrams = new Map();
  const histories = new Map();
  for (const { sentences, weight } of corpora) {
    const share = weight / sentences.flat().length;
    for (const words of sentences) {
      words.forEach((word, index) => {
        addTo(unigrams, word, share);
        if (index === 0) return;
        addTo(bigrams, `${words[index - 1]} ${word}`, share);
        addTo(histories, words[index - 1], share);
      });
    }
  }
  return { unigrams, bigrams, histories };
};

/** A model in which the trade terms compete with the words of the first pass's `hypotheses`. */
export const buildLanguageModel = (hypotheses) => {
  const sentences = hypotheses.map((text) => ["<s>", ...splitWords(text), "</s>"]);
  const { unigrams, bigrams, histories } = countNgrams([
    { sentences, weight: WEIGHTS.hypotheses },
    { sentences: TRADE_TERMS, weight: WEIGHTS.tradeTerms },
    { sentences: FUNCTION_WORDS, weight: WEIGHTS.functionWords },
  ]);

  const formatUnigram = ([word, probability]) =>
    `${formatLog(probability)} ${word} ${formatLog(histories.has(word) ? BACKOFF_WEIGHT : 1)}`;
  const formatBigram = ([pair, share]) => {
    const [history, word] = splitWords(pair);
    const probability =
      ((1 - BACKOFF_WEIGHT) * share) / histories.get(history) + BACKOFF_WEIGHT * unigrams.get(word);
    return `${formatLog(probability)} ${pair}`;
  };

  return [
    ["\\data\\", `ngram 1=${unigrams.size}`, `ngram 2=${bigrams.size}`],
    ["\\1-grams:", ...[...unigrams].map(formatUnigram)],
    ["\\2-grams:", ...[...bigrams].map(formatBigram)],
    ["\\end\\", ""],
  ]
    .map((section) => section.join("\n"))
    .join("\n\n");
};
