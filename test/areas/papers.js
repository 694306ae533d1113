import { getEmptyInput, selectId } from "../support/endpointInputs.js";
import { makePhoto } from "../support/files.js";

const build = async ({ account }) => {
  const addPaper = async () =>
    account.create("/papers", { mediaKey: await account.upload(await makePhoto()) });
  const [first, second, otherPaper, trashedPaper] = await Promise.all(
    Array.from({ length: 4 }, addPaper),
  );
  await account.delete(`/papers/${trashedPaper.id}`);
  const paper = await account.create(`/papers/${first.id}/join`, { paperId: second.id });
  return { paper, otherPaper, trashedPaper };
};

const endpoints = [
  ["POST /receipts/read", null, getEmptyInput],
  ["GET /papers", null, getEmptyInput],
  ["GET /papers/:id", null, selectId("paper")],
  ["POST /papers", "addPaper", getEmptyInput],
  [
    "POST /papers/:id/join",
    "joinPapers",
    ({ paper, otherPaper }) => ({ id: paper.id, paperId: otherPaper.id }),
  ],
  [
    "POST /papers/split",
    "splitPaper",
    ({ paper }) => ({ paperId: paper.id, mediaKey: paper.files[1].key }),
  ],
  [
    "POST /papers/file",
    "filePaper",
    ({ paper, item }) => ({ paperId: paper.id, itemId: item.id, type: "receipt", price: "10" }),
  ],
  ["DELETE /papers/:id", "discardPaper", selectId("paper")],
  ["POST /papers/:id/restore", "restorePaper", selectId("trashedPaper")],
  ["POST /papers/:id/purge", "purgePaper", selectId("trashedPaper")],
];

const screens = { "owner@tendbook.test": ["papers", "papers/{papers}"] };

export default { build, endpoints, screens };
