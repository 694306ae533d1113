import {
  PDFCrossRefSection,
  PDFHeader,
  PDFRawStream,
  PDFTrailer,
  PDFTrailerDict,
} from "@cantoo/pdf-lib";

const serialize = (part) => {
  if (typeof part === "string") return Buffer.from(part);
  const bytes = Buffer.allocUnsafe(part.sizeInBytes());
  part.copyBytesInto(bytes, 0);
  return bytes;
};

/**
 * Writes the document `pdf` to the open `file` while pages are still added to it. `pdf.save` would
 * hold every picture of the result in memory twice.
 */
export const createPdfFileWriter = async (pdf, file) => {
  const { context } = pdf;
  const entries = [];
  let offset = 0;

  const write = async (...parts) => {
    const bytes = Buffer.concat(parts.map(serialize));
    await file.appendFile(bytes);
    offset += bytes.length;
  };

  const moveObjects = async (isMoved) => {
    await pdf.flush();
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      if (!isMoved(object)) continue;
      entries.push({ ref, offset });
      await write(`${ref.objectNumber} ${ref.generationNumber} obj\n`, object, "\nendobj\n");
      context.delete(ref);
    }
  };

  await write(PDFHeader.forVersion(1, 7), "\n");
  return {
    /** Moves the pictures, fonts and contents to the file. Their pages can no longer be drawn on. */
    flush: () => moveObjects((object) => object instanceof PDFRawStream),
    finish: async () => {
      await moveObjects(() => true);
      const table = PDFCrossRefSection.create();
      entries.sort((a, b) => a.ref.objectNumber - b.ref.objectNumber);
      for (const entry of entries) table.addEntry(entry.ref, entry.offset);
      const { Root, Info } = context.trailerInfo;
      const trailer = context.obj({ Size: context.largestObjectNumber + 1, Root, Info });
      const ending = PDFTrailer.forLastCrossRefSectionOffset(offset);
      await write(table, "\n", PDFTrailerDict.of(trailer), "\n", ending);
    },
  };
};
