import { formatFor } from "../../../templates/format.js";
import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { createWording } from "../../../templates/wording.js";

const wording = createWording({
  en: {
    title: "Attachments",
    numbered: "Attachment {{number}}",
    picture: "Shown below",
    page: "Page {{first}} of the originals at the end",
    pages: "Pages {{first}}–{{last}} of the originals at the end",
    embedded: "Locked or damaged, so it is attached to this PDF as a file",
  },
  ar: {
    title: "المرفقات",
    numbered: "المرفق {{number}}",
    picture: "معروض أدناه",
    page: "الصفحة {{first}} من الأصول في آخر الملف",
    pages: "الصفحات {{first}}–{{last}} من الأصول في آخر الملف",
    embedded: "مقفل أو تالف، لذا أُرفق بهذا الملف كما هو",
  },
});

export const RECEIPT_STYLES = html`<style>
  figure {
    margin-top: 12pt;
  }
  figure img {
    display: block;
    max-width: 100%;
    max-height: 235mm;
    margin-top: 4pt;
  }
</style>`;

export const formatReceiptNumber = ({ number }, language) =>
  wording(language)("numbered", { number: formatFor(language).number(number) });

const describeLocation = ({ pdf }, earlierReceipts, language) => {
  const t = wording(language);
  if (!pdf) return t("picture");
  if (!pdf.pageCount) return t("embedded");
  const offset = earlierReceipts.reduce((sum, receipt) => sum + (receipt.pdf?.pageCount ?? 0), 0);
  const { number } = formatFor(language);
  const range = { first: number(offset + 1), last: number(offset + pdf.pageCount) };
  return t(pdf.pageCount === 1 ? "page" : "pages", range);
};

/** Lists numbered `receipts`, and shows those that are pictures. PDFs are appended after printing. */
export const renderReceipts = (receipts, language) => {
  const renderRow = (receipt, index) =>
    html`<tr>
      <td class="narrow">${formatReceiptNumber(receipt, language)}</td>
      <td>${typed(receipt.name)}</td>
      <td class="muted">${describeLocation(receipt, receipts.slice(0, index), language)}</td>
    </tr>`;
  const renderPicture = (receipt) =>
    html`<figure class="whole">
      <figcaption>
        <b>${formatReceiptNumber(receipt, language)}</b> · ${typed(receipt.name)}
      </figcaption>
      <img src="${receipt.picture}" alt="" />
    </figure>`;
  return (
    receipts.length > 0 &&
    html`<h2>${wording(language)("title")}</h2>
      <table>
        <tbody>
          ${receipts.map(renderRow)}
        </tbody>
      </table>
      ${receipts.filter(({ picture }) => picture).map(renderPicture)}`
  );
};
