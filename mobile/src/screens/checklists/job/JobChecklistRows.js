import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { listItemChecklists } from "@tendbook/domain/features/checklists/jobChecklists.js";
import { Inline, Row } from "../../../components/Common";
import { CHECKLIST_ICON } from "../selectChecklists";
import ProgressPills from "./ProgressPills";

/** An item's checklists on a job. Those of a closed job are read in its report. */
export default function JobChecklistRows({ file: { job, checklists }, item }) {
  const navigation = useNavigation();
  const open = (id) =>
    isOpen(job)
      ? navigation.navigate("JobChecklist", { id })
      : navigation.navigate("JobReport", { id: job.id });
  return listItemChecklists(checklists, item.id).map(({ id, name, points }) => (
    <Row key={id} icon={CHECKLIST_ICON} title={name} onPress={() => open(id)}>
      <Inline>
        <ProgressPills points={points} />
      </Inline>
    </Row>
  ));
}
