import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Sheet, Text } from "../../components/Common";
import DraftContents from "../../components/Drafts/DraftContents";
import { useDrafts } from "../../components/Drafts/useDrafts";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useFeedback } from "../../hooks/useFeedback";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { openTab, TABS_BY_KIND } from "../../navigation/tabs";
import { listDraftFiles } from "../../services/drafts/draftValues";

const TAB_NAMES = Object.values(TABS_BY_KIND).flat();

const PREVIEW_LENGTH = 60;

const getPreview = ({ summary: [firstField] }) => {
  const characters = [...(firstField?.value.replace(/\s+/g, " ") ?? "")];
  const ellipsis = characters.length > PREVIEW_LENGTH ? "…" : "";
  return characters.slice(0, PREVIEW_LENGTH).join("") + ellipsis;
};

function UnfinishedForm({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspaces, switchTo } = useWorkspace();
  const { toast } = useFeedback();
  const [isViewing, setIsViewing] = useState(false);
  const { title, route, workspaceId } = draft;
  const date = useFormat().day(draft.updatedAt);
  const count = listDraftFiles(draft).length;

  const openForm = async () => {
    if (workspaces.some(({ id }) => id === workspaceId)) await switchTo(workspaceId);
    if (TAB_NAMES.includes(route.name)) openTab(navigation, route.name, route.params);
    else navigation.navigate(route.name, route.params);
    if (!draft.opensWithRoute) toast(t("draft.reopen", { title }));
  };

  return (
    <>
      <Notice
        icon="file-edit-outline"
        title={t("draft.unfinished", { title })}
        message={joinDetails(getPreview(draft), count && t("draft.files", { count }), date)}
        actions={[
          { label: t("draft.continue"), onPress: openForm },
          { label: t("draft.view"), kind: "plain", onPress: () => setIsViewing(true) },
        ]}
      />
      {isViewing && (
        <Sheet title={title} onClose={() => setIsViewing(false)}>
          <Text tone="muted">{t("draft.enteredOn", { date })}</Text>
          <DraftContents draft={draft} />
        </Sheet>
      )}
    </>
  );
}

/** Leads back to each form that was closed by a restart, or by the loss of its record. */
export default function UnfinishedForms() {
  return useDrafts().map((draft) => <UnfinishedForm key={draft.id} draft={draft} />);
}
