import { getDestination } from "@tendbook/domain/access/disclosures.js";
import {
  filterSharedRoots,
  isRoot,
  isShownByDefault,
  listDisclosures,
} from "@tendbook/domain/features/sharing/listDisclosures.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { groupBy, unique } from "@tendbook/domain/utils/lists.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useClient, useRecords } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { useToday } from "../../hooks/useToday";
import { isPending, selectDisclosures, selectShares } from "../../selectors/sharing";
import { Notice, Text } from "../Common";
import DisclosureRow from "./DisclosureRow";
import { useChoices } from "./useChoices";
import { useRecipientName } from "./useRecipientName";

/** Returns `row` as it would be with the form's `values`, as far as disclosures depend on them. */
const applyValues = ({ table, row, fieldMap = {} }, values) => {
  const edited = { ...row };
  for (const field of Object.keys(ENTITIES[table].fields)) {
    const value = values[fieldMap[field] ?? field];
    if (value !== undefined)
      edited[field] = typeof value === "string" ? value.trim() || null : value;
  }
  return edited;
};

const selectRowDisclosures = (view, table, row, share) => {
  if (isRoot(table, row)) return selectDisclosures(view, { [table]: [row] }, share);
  const items = view.find("items", { id: row.itemId });
  const shared = filterSharedRoots({ items }, share);
  return shared.items.length ? listDisclosures({ [table]: [row] }, share) : [];
};

/** Returns what saving would leave undecided. `isTyped` marks a text that is in the form itself. */
const selectUndecided = (view, targets, values, today) =>
  targets.flatMap((target) => {
    const row = applyValues(target, values);
    return selectShares(view, row.scope, today)
      .flatMap((share) => selectRowDisclosures(view, target.table, row, share))
      .filter(isPending)
      .map((disclosure) => ({ ...disclosure, isTyped: disclosure.row === row }));
  });

/** A text that a form writes to several rows is decided once for each recipient. */
const getTextKey = ({ recipient, value }) => `${recipient}/${value}`;

const needsTick = (disclosure) => !disclosure.isTyped || !isShownByDefault(disclosure);

function ReadersNotice({ disclosures }) {
  const { t } = useTranslation();
  const groups = groupBy(disclosures, ({ recipient }) => getDestination(recipient));
  const lines = [...groups].map(([destination, group]) => {
    const labels = unique(
      group.map(({ table, field }) => t(`disclosure.fields.${table}.${field}`)),
    );
    return t(`disclosure.willRead.${destination}`, { fields: joinDetails(...labels) });
  });
  return lines.length > 0 && <Notice icon="eye-outline" message={lines.join("\n")} />;
}

function FormDisclosures({ targets, choices }) {
  const { t } = useTranslation();
  const getRecipientName = useRecipientName();
  const disclosures = useRecords(selectUndecided, targets, useWatch(), useToday());
  const listed = [...groupBy(disclosures.filter(needsTick), getTextKey)];
  return (
    <>
      <ReadersNotice disclosures={disclosures.filter((disclosure) => !needsTick(disclosure))} />
      {listed.length > 0 && (
        <>
          <Text variant="small" tone="muted">
            {t("disclosure.help")}
          </Text>
          <View>
            {listed.map(([key, [disclosure]]) => (
              <DisclosureRow
                key={key}
                disclosure={disclosure}
                choices={choices}
                context={getRecipientName(disclosure.recipient)}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

/**
 * For a `form` whose text outsiders may read. `targets` are the rows that it writes, as
 * `{ table, row, fieldMap }`, where `fieldMap` names the form's value for a field of another name.
 * `notice` says who will read what, and `listDecisions()` is the command's `disclosures`.
 */
export const useFormDisclosures = (form, ...targets) => {
  const { view } = useClient();
  const today = useToday();
  const choices = useChoices({ draft: form.draft, getKey: getTextKey });
  const canShare = usePermission("share", targets[0].row);
  const listDecisions = () => {
    const disclosures = canShare ? selectUndecided(view, targets, form.getValues(), today) : [];
    return choices.listDecisions(disclosures, { withRecipient: true });
  };
  return {
    notice: canShare && <FormDisclosures targets={targets} choices={choices} />,
    listDecisions,
  };
};
