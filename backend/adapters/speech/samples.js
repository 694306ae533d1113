/** The rate that speech programs are given. */
export const SAMPLE_RATE = 16_000;

/** Views of a typed array, each `size` long but for the last. */
export const blocksOf = (array, size) =>
  Array.from({ length: Math.ceil(array.length / size) }, (_, index) =>
    array.subarray(index * size, (index + 1) * size),
  );

export const joinBlocks = (blocks) => {
  const samples = new Float32Array(blocks.reduce((sum, block) => sum + block.length, 0));
  let offset = 0;
  for (const block of blocks) {
    samples.set(block, offset);
    offset += block.length;
  }
  return samples;
};
