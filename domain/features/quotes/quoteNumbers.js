export const formatQuoteNumber = (sequence) => `Q-${String(sequence).padStart(4, "0")}`;

/** Returns 12 for "Q-0012", and 0 for any text that `formatQuoteNumber` does not give. */
export const parseQuoteSequence = (number) => {
  const sequence = Number(/^Q-(\d{4,9})$/.exec(number)?.[1]);
  return formatQuoteNumber(sequence) === number ? sequence || 0 : 0;
};
