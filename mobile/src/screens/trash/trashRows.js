import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { ENTRY_LOOKS } from "../../components/Cards";
import { describeWarrantyName } from "../../components/Equipment/describeWarrantyName";
import { DETAIL_ICONS } from "../../components/Equipment/detailIcons";
import { describeUnfiledPaper, PAPERS_ICON } from "../../components/Equipment/unfiledPaper";
import { findOfItems } from "../../selectors/equipment";
import { describeDetail } from "../../selectors/supplies";
import { DOCUMENT_ICONS, iconOfItem } from "../../styles/equipmentIcons";

const RECORD_LOOKS = {
  documents: (t, { name, type }) => ({
    name,
    icon: DOCUMENT_ICONS[type],
    kind: t(`document.types.${type}`),
  }),
  warranties: (t, warranty) => ({
    name: describeWarrantyName(t, warranty),
    icon: "shield-outline",
  }),
  itemDetails: (t, detail) => ({
    name: describeDetail(detail),
    icon: DETAIL_ICONS[detail.kind],
    kind: t(`detail.${detail.kind}.one`),
  }),
  claims: (t, { fault }) => ({ name: fault, icon: "shield-edit-outline", kind: t("claim.one") }),
  serviceRequests: (t, { description }) => ({
    name: description,
    icon: "account-wrench-outline",
    kind: t("serviceRequest.one"),
  }),
  tasks: (t, { title }) => ({ name: title, icon: "calendar-sync-outline", kind: t("task.one") }),
  serviceRecords: (t, { summary, kind }) => ({
    name: summary,
    icon: ENTRY_LOOKS[kind].icon,
    kind: t("entry.one"),
  }),
};

const describeItem = (item) => ({
  id: item.id,
  deletedAt: item.deletedAt,
  name: item.name,
  icon: iconOfItem(item),
  parent: item,
  commands: { restore: "restoreItem", purge: "purgeItem" },
});

const describeRecord = (t, { id, deletedAt, table, values }, parent) => ({
  id,
  deletedAt,
  ...RECORD_LOOKS[table](t, values),
  parent,
  commands: { restore: "restoreRecord", purge: "purgeRecord" },
});

/** An unfiled paper is its user's alone, and has no `parent`. */
const describePaper = (t, { id, deletedAt, values }) => ({
  id,
  deletedAt,
  name: describeUnfiledPaper(values),
  icon: PAPERS_ICON,
  kind: t("papers.one"),
  commands: { restore: "restorePaper", purge: "purgePaper" },
});

/** All that the viewer can restore, newest first. A trashed item stands for its trashed records. */
export const selectTrashRows = (view, viewer, t) => {
  const scope = listPermittedScopes(viewer, "delete");
  const items = view.find("items", { scope, deletedAt: { not: null } }).map(describeItem);
  const records = findOfItems(view, "trashedRecords", { scope }).map((record) =>
    describeRecord(
      t,
      record,
      view.get("items", record.itemId) ?? view.get("properties", record.propertyId),
    ),
  );
  // During a first sync, a record can arrive before its parent.
  const rows = [...items, ...records].filter(({ parent }) => parent);
  const papers = view
    .find("trashedRecords", { table: "papers" })
    .map((row) => describePaper(t, row));
  return sortedBy([...rows, ...papers], ({ deletedAt }) => deletedAt).reverse();
};
