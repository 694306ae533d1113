import { loadPermitted } from "@tendbook/domain/access/permissions.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { buildFullView } from "@tendbook/domain/access/visibility.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { refused } from "@tendbook/domain/errors/refusal.js";
import { byItem } from "@tendbook/domain/features/equipment/itemRecords.js";
import { saveDecisions } from "@tendbook/domain/features/sharing/decisions.js";
import { linkShows } from "@tendbook/domain/features/sharing/linkAccess.js";
import { membershipsOver } from "@tendbook/domain/features/sharing/links.js";
import { loadDisclosures } from "@tendbook/domain/features/sharing/listDisclosures.js";
import { buildPublicItems } from "@tendbook/domain/features/sharing/publicItems.js";
import { getLinkShare } from "@tendbook/domain/features/sharing/recipients.js";
import { buildItemQueries } from "@tendbook/domain/schema/selectRecords.js";
import { findAll } from "@tendbook/domain/store/queries.js";
import { dateIn, DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { mapInSlices } from "../../utils/timeSlices.js";
import { renderSharePage } from "../../views/sharePage.js";
import { defineLink, findByTokenHash } from "../links/defineLink.js";
import { createLinkToken } from "../links/linkTokens.js";

const loadShownItems = async (db, link) => {
  const memberships = await db.find("memberships", { id: link.membershipIds });
  await db.prefetch("items", link.itemIds);
  const items = await Promise.all(link.itemIds.map((id) => db.get("items", id)));
  return items.filter((item) => item && linkShows(link, memberships, item));
};

const loadSharedItems = async ({ db, link, today, language }) => {
  const items = await loadShownItems(db, link);
  if (!items.length) return null;
  const units = await db.find("units", { id: items.flatMap(({ unitId }) => unitId ?? []) });
  const children = Object.entries(await findAll(db, buildItemQueries(items)));
  const childGetters = children.map(([table, rows]) => [table, byItem(rows)]);
  const buildItem = (item) => {
    const records = {
      ...Object.fromEntries(childGetters.map(([table, getRows]) => [table, getRows(item)])),
      items: [item],
      units: units.filter(({ id }) => id === item.unitId),
    };
    return buildPublicItems(records, link, { today, language });
  };
  return { asOf: today, items: (await mapInSlices(items, buildItem)).flat() };
};

const defineShareLink = (path) =>
  defineLink({
    path,
    findLink: findByTokenHash("shareLinks"),
    load: loadSharedItems,
    toJson: (shared) => shared,
    renderPage: renderSharePage,
  });

export const shareLink = defineShareLink("/public/share/:token");

/** The installed app claims the path above, so it opens other people's links in a browser by this. */
export const browserShareLink = defineShareLink("/public/page/:token");

/** Returns a link that is not saved yet, and its `url`. Only the hash of its token is stored. */
export const buildLink = (dependencies, values) => {
  const { url, tokenHash } = createLinkToken(dependencies, shareLink);
  return { link: { id: newId(), ...values, tokenHash }, url };
};

const loadShareableItems = async (ctx, itemIds) => {
  await ctx.prefetch("items", itemIds);
  const items = [];
  for (const id of itemIds) items.push(await loadPermitted(ctx, "items", id, "share"));
  if (items.some(({ deletedAt }) => deletedAt)) throw refused("item_in_trash");
  return items;
};

/** Inserts `link`, and stores the viewer's `decisions` about what it shows. */
export const insertLink = async (ctx, link, decisions) => {
  const { db, viewer, now } = ctx;
  const items = await loadShareableItems(ctx, link.itemIds);
  const today = dateIn(now, viewer.user.timeZone);
  await saveDecisions(
    db,
    await loadDisclosures(db, { items }, getLinkShare(link), today),
    decisions,
  );
  return insert(ctx, "shareLinks", {
    ...link,
    scope: viewer.user.scope,
    createdBy: viewer.user.id,
    membershipIds: unique(items.flatMap((item) => membershipsOver(viewer, item))),
  });
};

export const writeAs = (dependencies, { user, audiences }, work) =>
  writeRecords(dependencies, audiences, async (unitOfWork) =>
    work({ ...unitOfWork, viewer: await loadViewer(unitOfWork.db, user) }),
  );

/** Returns the link with its `url`, which cannot be had again. */
export const createShareLink = (dependencies, viewer, { expiresInDays, disclosures, ...values }) =>
  writeAs(dependencies, viewer, async (ctx) => {
    // A repeat would give an old link, perhaps a revoked one, a new token.
    if (await ctx.db.get("shareLinks", values.id)) throw refused("id_taken");
    const expiresAt = expiresInDays && shiftInstant(ctx.now, expiresInDays * DAY);
    const { link, url } = buildLink(dependencies, { ...values, kind: "link", expiresAt });
    return { ...buildFullView("shareLinks", await insertLink(ctx, link, disclosures)), url };
  });
