import { derivedId } from "../../utils/ids.js";

/** Returns the id of the row that filing the paper `paperId` adds to `table`. */
export const deriveFiledId = (paperId, table) => derivedId("filed", paperId, table);
