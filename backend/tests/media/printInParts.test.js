import { html } from "@tendbook/domain/templates/html.js";
import { printPage } from "@tendbook/domain/templates/page.js";
import { extractText } from "unpdf";
import { usePrintingServer } from "../../../test/support/server.js";
import { printPdf } from "../../services/media/printPdf.js";

const server = usePrintingServer("memory");

/** Hidden text counts toward a part's size, and takes no time to print. */
const renderSheet = (name) =>
  html`<div style="break-after: page">${name}<span hidden>${"x".repeat(500_000)}</span></div>`;

test("a page that is printed in parts has its sheets in order, numbered as one document", async () => {
  const print = jest.spyOn(server.parts.printer, "print");
  const page = printPage({ language: "en", title: "", body: ["A", "B", "C"].map(renderSheet) });
  const { text } = await extractText(new Uint8Array(await printPdf(server.parts, page)));

  expect(print).toHaveBeenCalledTimes(3);
  expect(text.map((sheet) => sheet.replace(/\s/g, ""))).toEqual([
    "A1/3Tendbook",
    "B2/3Tendbook",
    "C3/3Tendbook",
  ]);
});
