// A receipt row lists many applied operations, `{ id, replayInput }`, at 22 bytes an id.
const UUID_GROUPS = /(.{8})(.{4})(.{4})(.{4})(.{12})/g;

const packIds = (ids) => Buffer.from(ids.join("").replaceAll("-", ""), "hex").toString("base64");

const unpackIds = (base64) => {
  const matches = Buffer.from(base64, "base64").toString("hex").matchAll(UUID_GROUPS);
  return Array.from(matches, (match) => match.slice(1).join("-"));
};

export const listSortedIds = (operations) => operations.map(({ id }) => id).sort();

export const packReceipt = (operations) => {
  const ids = listSortedIds(operations);
  const withInput = operations.filter(({ replayInput }) => replayInput);
  return {
    minId: ids[0],
    maxId: ids.at(-1),
    operationIds: packIds(ids),
    replayInputs: Object.fromEntries(withInput.map(({ id, replayInput }) => [id, replayInput])),
  };
};

export const unpackReceipt = ({ operationIds, replayInputs }) =>
  unpackIds(operationIds).map((id) => ({ id, replayInput: replayInputs[id] }));
