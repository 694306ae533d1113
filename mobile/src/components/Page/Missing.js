import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { openTab } from "../../navigation/tabs";
import { getSyncProblem } from "../../offline/status";
import { filterByRoute } from "../../services/drafts/draftValues";
import EmptyState from "../Common/EmptyState";
import Loading from "../Common/Loading";
import Section from "../Common/Section";
import DraftContents from "../Drafts/DraftContents";
import { useDrafts } from "../Drafts/useDrafts";
import Screen from "./Screen";

/** The screen of a record that this device does not have, with any draft written there. */
export default function Missing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useSyncStatus((status) => status.connection);
  const drafts = filterByRoute(useDrafts(), useRoute());
  const home = { label: t("missing.home"), onPress: () => openTab(navigation, "Home") };
  const message = t(`missing.${getSyncProblem({ connection }) ?? "gone"}`);
  return (
    <Screen title={t("missing.header")}>
      {connection === "connecting" ? (
        <Loading />
      ) : (
        <EmptyState
          icon="file-question-outline"
          title={t("missing.title")}
          message={message}
          actions={[home]}
        />
      )}
      <Slot name="missingNotices" />
      {drafts.map((draft) => (
        <Section key={draft.id} title={t("draft.kept")}>
          <DraftContents draft={draft} />
        </Section>
      ))}
    </Screen>
  );
}
