import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Facts, Notice } from "../../components/Common";
import { Screen } from "../../components/Page";
import { useSyncStatus } from "../../context/RecordsContext";
import EntryActions from "./EntryActions";
import EntryFiles from "./EntryFiles";
import { useEntryText } from "./useEntryText";

function EntryDetail({ entry }) {
  const { t } = useTranslation();
  const { title, cause, failedFileName, savedAt, typedFacts, recordFacts } = useEntryText(entry);
  return (
    <Screen title={title}>
      {cause ? (
        <Notice tone="danger" title={failedFileName ?? t("outbox.failed")} message={cause} />
      ) : (
        <Notice icon="cloud-clock-outline" message={t("outbox.waitingHelp")} />
      )}
      <Facts facts={typedFacts} />
      <EntryFiles entry={entry} />
      <Facts facts={[...recordFacts, { label: t("sync.savedHere"), value: savedAt }]} />
      <EntryActions entry={entry} />
    </Screen>
  );
}

/** One unsent change, with all that was entered. It closes once the change leaves the outbox. */
export default function OutboxEntry({ navigation, route }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const entry = useSyncStatus(({ outbox }) => outbox.find(({ id }) => id === route.params.id));
  const [wasFound] = useState(Boolean(entry));

  useEffect(() => {
    if (wasFound && !entry && isFocused) navigation.goBack();
  }, [wasFound, entry, isFocused, navigation]);

  if (entry) return <EntryDetail entry={entry} />;
  return (
    <Screen title={t("outbox.title")}>
      <EmptyState
        icon="cloud-check-outline"
        tone="success"
        title={t("outbox.gone")}
        message={t("outbox.goneHelp")}
      />
    </Screen>
  );
}
