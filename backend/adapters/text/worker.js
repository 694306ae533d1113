/** Each is imported on first use, so that a PDF with a text layer loads no OCR model. */
const MODULES = {
  readLabel: () => import("../labels/readLabel.js"),
  readPages: () => import("./readPages.js"),
};

export default async ({ operation, ...input }) => (await MODULES[operation]()).default(input);
