import { describeKind } from "../../components/Equipment/describeKind";
import { joinDetails } from "../../hooks/useFormat";

const MAX_SITES_SHOWN = 5;

const listItemPills = (item, { t, format }) => {
  const { retiredDate, warranties, serviceRecords = [], documents = [] } = item;
  const describeTerm = (warranty) =>
    warranty.lifetime
      ? t("warranty.lifetime")
      : t("warranty.until", { date: format.dateOf(warranty, "endDate") });
  const countPill = (icon, key, { length }) =>
    length > 0 && { icon, label: t("sheets.tally", { label: t(key), n: format.number(length) }) };
  return [
    retiredDate && { icon: "archive-outline", tone: "neutral", label: t("item.retired") },
    ...warranties.map((one) => ({ icon: "shield-check-outline", label: describeTerm(one) })),
    countPill("history", "sheets.history.records", serviceRecords),
    countPill("paperclip", "sheets.attachments", documents),
  ];
};

const describeItem = (item, context) => {
  const { t, format, currency } = context;
  const dateField = ["installDate", "purchaseDate", "manufactureDate"].find((field) => item[field]);
  return {
    title: item.name,
    lines: [
      joinDetails(describeKind(t, item), item.room),
      joinDetails(item.brand, item.model, item.serial),
      joinDetails(
        dateField && format.dateOf(item, dateField),
        item.price && format.moneyOf({ ...item, currency }, "price"),
      ),
    ],
    pills: listItemPills(item, context),
  };
};

const describeSite = (site, { t, format }) => {
  const describeService = ({ serviceRecords: [entry] = [] }) =>
    entry && t("sheets.servicedOn", { date: format.dateOf(entry, "date") });
  return [
    joinDetails(site.address, describeService(site)),
    ...(site.items ?? []).map((item) => joinDetails(item.name, item.serial, describeService(item))),
  ];
};

const describeCustomer = ({ name, email, phone, properties }, context) => {
  const { t, format } = context;
  const lines = properties.slice(0, MAX_SITES_SHOWN).flatMap((site) => describeSite(site, context));
  const label = t("sheets.tally", {
    label: t("sheets.sites"),
    n: format.number(properties.length),
  });
  return {
    title: name,
    lines: [email, phone, ...lines.slice(0, 2 * MAX_SITES_SHOWN)],
    pills: [properties.length > 1 && { icon: "map-marker-outline", label }],
  };
};

const describeEntry = (entry, { t, format, currency }) => ({
  title: entry.summary,
  lines: [
    joinDetails(t(`entry.kinds.${entry.kind}`), entry.item?.name ?? t("sheets.wholeProperty")),
    joinDetails(
      format.dateOf(entry, "date"),
      entry.cost && format.moneyOf({ ...entry, currency }, "cost"),
      entry.provider,
    ),
  ],
  pills: [entry.item?.isNew && { icon: "plus-circle-outline", label: t("sheets.newItem") }],
});

const describePrice = ({ description, kind, unitPrice }, { t, format, currency }) => ({
  title: description,
  lines: [joinDetails(t(`line.kinds.${kind}`), format.money(unitPrice, currency))],
  pills: [],
});

const DESCRIBERS = {
  equipment: describeItem,
  history: describeEntry,
  customers: describeCustomer,
  prices: describePrice,
};

/** Returns the `title`, `lines` and `pills` of a previewed record. The lists have falsy gaps. */
export const describeRecord = (kind, record, context) => DESCRIBERS[kind](record, context);
