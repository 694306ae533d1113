import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Inline } from "../../../components/Common";
import { useViewer } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { usePermission } from "../../../hooks/usePermission";
import { ReopenSheet, ReplySheet } from "./StepSheets";
import VisitSheet from "./VisitSheet";

function VisitButtons({ problem, visit }) {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  const isOwner = usePermission("edit", problem);
  const isAssignee = useViewer().user.id === problem.assigneeId;
  const [isPlanning, setIsPlanning] = useState(false);
  if (!isOwner && !isAssignee && problem.assigneeId) return null;

  // A firm's booking changes only through its request.
  const ownVisit = visit?.authorRole && (isOwner || isAssignee) ? visit : null;
  const title = t(isOwner ? "timeline.planVisit" : "timeline.planOwnVisit");
  const cancelVisit = () =>
    confirmedRun(
      "cancelProblemVisit",
      { id: problem.id },
      { title: t("timeline.cancelQuestion"), message: null, action: t("timeline.cancelVisit") },
    );
  return (
    <>
      <Button
        grow
        kind="tonal"
        icon="account-clock-outline"
        label={ownVisit?.scheduledAt ? t("timeline.changeVisit") : title}
        onPress={() => setIsPlanning(true)}
      />
      {ownVisit && (
        <Button grow kind="plain" label={t("timeline.cancelVisit")} onPress={cancelVisit} />
      )}
      {isPlanning && (
        <VisitSheet
          problem={problem}
          visit={ownVisit}
          title={title}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </>
  );
}

/** The next steps that the user can add to a problem's timeline. */
export default function ProblemButtons({ problem, visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReply = usePermission("reportProblems", problem);
  const canRepair = usePermission("logWork", problem);
  const [sheet, setSheet] = useState(null);
  const isOpen = problem.status === "open";
  const sheetProps = { problem, onClose: () => setSheet(null) };
  if (!canReply && !(canRepair && isOpen)) return null;
  return (
    <>
      <Inline>
        {canReply && (
          <Button
            grow
            kind="tonal"
            icon={isOpen ? "message-text-outline" : "restore"}
            label={t(isOpen ? "timeline.reply" : "problem.reopen")}
            onPress={() => setSheet(isOpen ? "reply" : "reopen")}
          />
        )}
        {canRepair && isOpen && <VisitButtons problem={problem} visit={visit} />}
      </Inline>
      {canRepair && isOpen && (
        <Button
          icon="check"
          label={t("problem.resolve")}
          onPress={() => navigation.navigate("ResolveProblem", { id: problem.id })}
        />
      )}
      {sheet === "reply" && <ReplySheet {...sheetProps} />}
      {sheet === "reopen" && <ReopenSheet {...sheetProps} />}
    </>
  );
}
