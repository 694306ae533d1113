import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { listItemChecklists } from "@tendbook/domain/features/checklists/jobChecklists.js";
import { Inline, Row } from "../../../components/Common";
import { useRow } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { CHECKLIST_ICON } from "../selectChecklists";
import ProgressPills from "./ProgressPills";

/** A checklist of a closed job is read in its report. */
function JobChecklistRow({ checklist: { id, name, points }, job, ...props }) {
  const navigation = useNavigation();
  const openChecklist = () =>
    isOpen(job)
      ? navigation.navigate("JobChecklist", { id })
      : navigation.navigate("JobReport", { id: job.id });
  return (
    <Row icon={CHECKLIST_ICON} title={name} onPress={openChecklist} {...props}>
      <Inline>
        <ProgressPills points={points} />
      </Inline>
    </Row>
  );
}

/** Away from its job, a checklist names its customer, item and date. */
export function JobChecklistHitRow({ row: checklist, excerpt }) {
  const format = useFormat();
  const job = useRow("jobs", checklist.jobId);
  const customer = useRow("customers", job?.customerId);
  const item = useRow("items", checklist.itemId);
  const subtitle = joinDetails(customer?.name, item?.name, format.day(checklist.createdAt));
  return job && <JobChecklistRow {...{ checklist, job, subtitle, excerpt }} />;
}

/** An item's checklists on a job. */
export default function JobChecklistRows({ file: { job, checklists }, item }) {
  return listItemChecklists(checklists, item.id).map((checklist) => (
    <JobChecklistRow key={checklist.id} checklist={checklist} job={job} />
  ));
}
