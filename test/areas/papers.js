import { getEmptyInput, selectId } from "../support/endpointInputs.js";
import { makePhoto } from "../support/files.js";

const build = async ({ account }) => {
  const addPaper = async () =>
    account.create("/papers", { mediaKey: await account.upload(await makePhoto()) });
  const [first, second, otherPaper] = await Promise.all([addPaper(), addPaper(), addPaper()]);
  const paper = await account.create(`/papers/${first.id}/join`, { paperId: second.id });
  return { paper, otherPaper };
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
];

const screens = { "owner@tendbook.test": ["papers", "papers/{papers}"] };

export default { build, endpoints, screens };
