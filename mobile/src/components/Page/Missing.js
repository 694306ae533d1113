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

/** Replaces a screen whose record is absent, or that `isForbidden`, and shows any draft of it. */
export default function Missing({ isForbidden }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useSyncStatus((status) => status.connection);
  const drafts = filterByRoute(useDrafts(), useRoute());
  const home = { label: t("missing.home"), onPress: () => openTab(navigation, "Home") };
  const explanation = isForbidden
    ? { icon: "lock-outline", title: t("missing.forbidden"), message: t("missing.forbiddenHelp") }
    : {
        icon: "file-question-outline",
        title: t("missing.title"),
        message: t(`missing.${getSyncProblem({ connection }) ?? "gone"}`),
      };
  return (
    <Screen title={t("missing.header")}>
      {connection === "connecting" && !isForbidden ? (
        <Loading />
      ) : (
        <EmptyState {...explanation} actions={[home]} />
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
