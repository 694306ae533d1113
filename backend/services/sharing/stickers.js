import { getLinkShare } from "@tendbook/domain/features/sharing/recipients.js";
import { selectFields } from "@tendbook/domain/schema/selectRecords.js";
import { createDraft } from "@tendbook/domain/store/draft.js";
import { renderStickerPage } from "../../views/stickerPage.js";
import { printPdf } from "../media/printPdf.js";
import { readAs } from "../records/lists.js";
import { buildLink, insertLink, writeAs } from "./shareLinks.js";

/** Returns what each sticker prints. The links go into a draft that is then discarded. */
const previewStickers = async (ctx, stickers, { disclosures, language }) => {
  const db = createDraft(ctx.db);
  const previews = [];
  for (const { link, url } of stickers) {
    await insertLink({ ...ctx, db, prefetch: ctx.db.prefetch }, link, disclosures);
    const row = await db.get("items", link.itemIds[0]);
    previews.push({
      url,
      item: selectFields("items", row, getLinkShare(link).recipient, { language }),
      property: await db.get("properties", row.propertyId),
      unit: await db.get("units", row.unitId),
    });
  }
  return previews;
};

/** Returns a PDF with a new link per item. Links are saved only after printing succeeds. */
export const printStickers = async (dependencies, viewer, input) => {
  const { itemIds, disclosures, language } = input;
  const stickers = itemIds.map((id) => buildLink(dependencies, { kind: "sticker", itemIds: [id] }));
  const previews = await readAs(dependencies, viewer.user, async (ctx) => {
    await ctx.db.prefetch("items", itemIds);
    return previewStickers({ ...ctx, now: dependencies.clock.now() }, stickers, input);
  });
  const pdf = await printPdf(
    dependencies,
    await renderStickerPage({ stickers: previews, language }),
  );
  await writeAs(dependencies, viewer, async (ctx) => {
    await ctx.prefetch("items", itemIds);
    for (const { link } of stickers) await insertLink(ctx, link, disclosures);
  });
  return pdf;
};
