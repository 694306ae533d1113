import { getNameKey } from "@tendbook/domain/features/contacts/names.js";
import { Suspense, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRecords } from "../../context/RecordsContext";
import { useContactScopes } from "../../hooks/useContactScopes";
import { selectContacts, sortByLatestWork } from "../../selectors/contacts";
import { Chips } from "../Common";
import { TextField } from "../Fields";
import { getTradeIcon } from "./tradeIcons";

const MAX_SUGGESTIONS = 6;

function Suggestions({ scope }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const provider = useWatch({ name: "provider" });
  const contacts = useRecords(selectContacts, useContactScopes(scope));
  const isMatch = ({ name, trade }) =>
    [name, trade ? t(`contact.trades.${trade}`) : ""].some((text) =>
      getNameKey(text).includes(getNameKey(provider)),
    );
  const options = sortByLatestWork(contacts.filter(isMatch))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name, trade }) => ({ value: name, label: name, icon: getTradeIcon(trade) }));
  if (!options.length) return null;
  const choose = (name) => setValue("provider", name, { shouldDirty: true });
  return (
    <Chips scroll label={t("contact.known")} options={options} value={provider} onChange={choose} />
  );
}

/** A form's `provider`. From its first focus on, it offers the contacts of `scope` that match. */
export default function ProviderField({ scope }) {
  const { t } = useTranslation();
  const [wasFocused, setWasFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextField
        name="provider"
        label={t("entry.provider")}
        hint={t("entry.providerHint")}
        onFocus={() => setWasFocused(true)}
      />
      <Suspense>{wasFocused && <Suggestions scope={scope} />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
