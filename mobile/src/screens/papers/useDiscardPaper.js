import { describeUnfiledPaper } from "../../components/Equipment/unfiledPaper";
import { useTrash } from "../../hooks/useTrash";

/** Returns a function that moves `paper` to the trash, and offers to undo that. */
export const useDiscardPaper = (paper) =>
  useTrash("discardPaper", {
    id: paper.id,
    name: describeUnfiledPaper(paper),
    undoCommand: "restorePaper",
    input: { mediaKeys: paper.files.map(({ key }) => key) },
  });
