import { SAMPLES } from "@tendbook/domain/features/papers/tests/samples.js";
import { buildPdf } from "./textFiles.js";

const MARGIN = 40;

/** Prints one of the papers area's `SAMPLES` as a PDF with a text layer. */
export const printSample = (name) =>
  buildPdf(
    SAMPLES[name].pages.map(({ lines }) => (pdf) => {
      for (const { text, box } of lines) {
        const position = [MARGIN + box.x - box.width / 2, MARGIN + box.y];
        pdf.fontSize(0.8 * box.height).text(text, ...position, { lineBreak: false });
      }
    }),
  );

export const addPaper = async (account, bytes, name = "IMG_4402") =>
  account.create("/papers", { mediaKey: await account.upload(bytes, name) });
