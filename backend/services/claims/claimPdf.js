import { loadVisible } from "@tendbook/domain/access/permissions.js";
import {
  buildClaimContents,
  buildClaimQueries,
} from "@tendbook/domain/features/claims/claimContents.js";
import { renderClaimPage } from "@tendbook/domain/features/claims/templates/claim.js";
import { findAll } from "@tendbook/domain/store/queries.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { listAppendedPdfs, loadPrintedReceipts } from "../media/printedReceipts.js";
import { loadPictureUrls } from "../media/printing.js";
import { readAs } from "../records/lists.js";

/** Only a member who reads the whole scope sees a claim. At a customer's site, the firm claims. */
const loadClaimContents = async (ctx, claimId) => {
  const { db, viewer } = ctx;
  const claim = await loadVisible(ctx, "claims", claimId);
  const contents = buildClaimContents(claim, await findAll(db, buildClaimQueries(claim)));
  const property = await db.get("properties", contents.item.propertyId);
  const firm = await db.get("businesses", property.businessId);
  const { displayName, email } = viewer.user;
  return {
    ...contents,
    claim,
    property,
    unit: await db.get("units", contents.item.unitId),
    claimant: { name: firm?.name ?? displayName, email: firm?.email ?? email, phone: firm?.phone },
  };
};

/** Returns a claim as the `{ html, name, appendedPdfs }` that `sendPdf` takes. */
export const composeClaim = async (dependencies, user, claimId, language) => {
  const contents = await readAs(dependencies, user, (ctx) => loadClaimContents(ctx, claimId));
  const { claim, item, itemPhotoKeys, attachments } = contents;
  const pictures = await loadPictureUrls(dependencies, [...claim.photoKeys, ...itemPhotoKeys]);
  const receipts = await loadPrintedReceipts(dependencies, attachments);
  const today = dateIn(dependencies.clock.now(), user.timeZone);
  return {
    html: renderClaimPage({ ...contents, pictures, receipts }, { language, today }),
    name: `${item.name}.pdf`,
    appendedPdfs: listAppendedPdfs(receipts),
  };
};
