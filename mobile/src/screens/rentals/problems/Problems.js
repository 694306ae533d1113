import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState, Row } from "../../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../../components/Page";
import { useRecords } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { selectProblems } from "../../../selectors/rentals";
import Problem from "./Problem";
import ProblemRow from "./ProblemRow";

const ICON = "hammer-wrench";

const getTitleKey = ({ kind }) => (kind === "home" ? "repairRequest.many" : "problem.many");

export function ProblemsLink({ workspace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(getTitleKey(workspace));
  const hasProblems = useRecords(selectProblems, "scope", workspace.scopes).length > 0;
  if (workspace.kind !== "landlord" && !hasProblems) return null;
  return <Row icon={ICON} title={title} onPress={() => navigation.navigate("Problems")} />;
}

export default function Problems() {
  const { t } = useTranslation();
  const { open, openId } = useOpenRow("Problem");
  const { workspace } = useWorkspace();
  const problems = useRecords(selectProblems, "scope", workspace.scopes);
  return (
    <Split
      detail={openId && <Problem id={openId} />}
      hint={problems.length > 0 && { icon: ICON, title: t("problem.choose") }}
    >
      <ListScreen
        title={t(getTitleKey(workspace))}
        rows={problems}
        renderRow={(row) => (
          <ProblemRow row={row} selected={row.id === openId} onPress={() => open(row.id)} />
        )}
        empty={
          <EmptyState icon={ICON} title={t("problem.empty")} message={t("problem.emptyHelp")} />
        }
      />
    </Split>
  );
}
