import { formatUnit } from "@tendbook/domain/features/rentals/formatUnit.js";
import { drawQrCode } from "@tendbook/domain/features/sharing/qrCode.js";
import { LIGHT } from "@tendbook/domain/templates/brand.js";
import { html } from "@tendbook/domain/templates/html.js";
import { printPage, typed } from "@tendbook/domain/templates/page.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mapInSlices } from "../utils/timeSlices.js";

const wording = createWording({
  en: { title: "QR stickers", scan: "Scan for the service record" },
  ar: { title: "ملصقات QR", scan: "امسح الرمز لعرض سجل الخدمة" },
});

// Three by four, in a block that fits both A4 and Letter at full size.
const STYLES = html`<style>
  main {
    display: grid;
    grid-template-columns: repeat(3, 56mm);
    justify-content: center;
    gap: 3mm;
  }
  figure {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    height: 60mm;
    padding: 2mm 3mm;
    border: 0.75pt dashed ${LIGHT.inputEdge};
    border-radius: 5mm;
    text-align: center;
    line-height: 1.3;
  }
  svg {
    flex: none;
    width: 33mm;
    height: 33mm;
  }
  figcaption,
  figure p {
    display: -webkit-box;
    flex: none;
    -webkit-box-orient: vertical;
    overflow: hidden;
  }
  figcaption {
    -webkit-line-clamp: 2;
    font-size: 10pt;
    font-weight: 700;
  }
  figure p {
    -webkit-line-clamp: 1;
    font-size: 7.5pt;
    line-height: 1.6;
  }
  .scan {
    color: ${LIGHT.onTint};
    font-weight: 700;
  }
</style>`;

/** The location and serial identify which of several identical items a sticker belongs on. */
const renderSticker = (language, { item, property, unit, url }, hasSeveralProperties) => {
  const t = wording(language);
  const { viewBox, path } = drawQrCode(url);
  const location = [
    unit && formatUnit(unit.label, language),
    hasSeveralProperties && property.name,
    item.room,
  ];
  return html`<figure class="whole">
    <figcaption dir="auto">${item.name}</figcaption>
    <p>${typed(location.filter(Boolean).join(" · "))}</p>
    <p class="muted">${typed(item.serial)}</p>
    <svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    <p class="scan">${t("scan")}</p>
  </figure>`;
};

/** Returns the printable HTML for `stickers`, a list of `{ item, property, unit, url }`. */
export const renderStickerPage = async ({ stickers, language }) => {
  const t = wording(language);
  const hasSeveralProperties = new Set(stickers.map(({ property }) => property.id)).size > 1;
  const figures = await mapInSlices(stickers, (sticker) =>
    renderSticker(language, sticker, hasSeveralProperties),
  );
  const body = html`<main>${figures}</main>`;
  return printPage({ language, title: t("title"), styles: STYLES, body });
};
