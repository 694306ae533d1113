import { useNavigation } from "@react-navigation/native";
import { obstacleTo } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { Button, Card, Headline, Notice } from "../../../components/Common";
import { Screen, withRecord } from "../../../components/Page";
import { useRow } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { useFormat } from "../../../hooks/useFormat";
import { CHECKLIST_ICON } from "../selectChecklists";
import PointControls from "./PointControls";
import ProgressPills from "./ProgressPills";

/** A checklist to fill in. Each tap is saved at once. */
function JobChecklist({ row: checklist }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const confirmedRun = useConfirmedRun();
  const { id, name, points } = checklist;
  const item = useRow("items", checklist.itemId);
  const job = useRow("jobs", checklist.jobId);
  const obstacle = job && obstacleTo("change", job);

  const question = {
    title: t("checklist.removeQuestion", { name }),
    message: t("checklist.removeHelp"),
    action: t("jobWork.remove"),
  };
  const remove = {
    icon: "trash-can-outline",
    label: t("jobWork.remove"),
    onPress: async () =>
      (await confirmedRun("removeJobChecklist", { id }, question)) && navigation.goBack(),
  };

  return (
    <Screen
      title={t("checklist.one")}
      actions={[!obstacle && remove]}
      footer={<Button size="gloved" label={t("common.done")} onPress={() => navigation.goBack()} />}
    >
      <Headline icon={CHECKLIST_ICON} title={name} subtitle={item?.name}>
        <ProgressPills points={points} />
      </Headline>
      {obstacle ? <Notice icon="lock-outline" message={format.errorCode(obstacle)} /> : null}
      <Card>
        {points.map((point) => (
          <PointControls
            key={`${point.label}/${point.unit}`}
            checklistId={id}
            point={point}
            disabled={Boolean(obstacle)}
          />
        ))}
      </Card>
    </Screen>
  );
}

export default withRecord("jobChecklists", JobChecklist);
