import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { listInputFields } from "../../offline/inputFields";

/** Words an outbox entry in the user's language and formats. */
export const useEntryText = (entry) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const errorCode = useSyncStatus(({ stalled }) => entry.failure ?? stalled[entry.id]);
  const { currency, records } = entry.context;
  const table = COMMANDS.get(entry.name)?.table;

  const formatChoice = ({ name, value }) => {
    const key = `outbox.choices.${table}.${name}`;
    return i18n.exists(key) ? t(key, { value }) : null;
  };

  const formatters = {
    text: (field) => formatChoice(field) || field.value,
    number: ({ value }) => format.number(value),
    amount: ({ value }) => (currency ? format.money(value, currency) : format.number(value)),
    date: ({ value }) => format.date(value),
    instant: ({ value }) => joinDetails(format.day(value), format.time(value)),
    boolean: ({ name, value }) =>
      (value || entry.seen?.[name]) && t(value ? "outbox.yes" : "outbox.no"),
    choice: formatChoice,
  };

  const formatField = (field) => {
    if (field.kind === "group") return joinDetails(...field.fields.map(formatField));
    if (field.value === null) return entry.seen?.[field.name] ? t("outbox.cleared") : null;
    if (field.name === "taxRate") return `${format.number(field.value * 100)}%`;
    return formatters[field.kind](field);
  };

  const getFieldLabel = (name) => t([`outbox.fields.${name}`, "outbox.fields.other"]);

  /** A group of groups, such as a signature's terms, is listed by its members. */
  const flatten = (field) =>
    field.fields?.some(({ kind }) => kind === "group") ? field.fields.flatMap(flatten) : [field];

  const fieldsByName = groupBy(listInputFields(entry).flatMap(flatten), ({ name }) => name);
  const typedFacts = [...fieldsByName].map(([name, fields]) => ({
    label: getFieldLabel(name),
    value: fields.map(formatField).filter(Boolean).join("\n"),
  }));

  // Parents come first, as in "customer, job" or "home, item".
  const namedRecords = listTables()
    .filter((name) => i18n.exists(`outbox.tables.${name}`))
    .flatMap((name) => records.filter((record) => record.table === name && record.label));
  const recordFacts = [...groupBy(namedRecords, (record) => record.table)].map(([name, rows]) => ({
    label: t(`outbox.tables.${name}`),
    value: joinDetails(...rows.map(({ label }) => label)),
  }));

  const place = namedRecords.slice(0, 2);
  return {
    title: t(`commands.${entry.name}`),
    subtitle: place.some(({ id }) => id === entry.subject.id) ? null : entry.subject.label,
    place: joinDetails(...place.map(({ label }) => label)),
    savedAt: formatters.instant({ value: entry.editedAt }),
    cause: errorCode && format.errorCode(errorCode),
    failedFileName: entry.files.find(({ key }) => key === entry.failedFileKey)?.name,
    typedFacts,
    recordFacts,
    getFieldLabel,
  };
};
