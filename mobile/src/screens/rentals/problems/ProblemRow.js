import { useNavigation } from "@react-navigation/native";
import {
  isRenterRequest,
  listDatedSendings,
} from "@tendbook/domain/features/rentals/renterRecords.js";
import { findCurrentVisit, getUrgency } from "@tendbook/domain/features/rentals/problemTimeline.js";
import { describeStep } from "@tendbook/domain/features/rentals/templates/problemSteps.js";
import { useTranslation } from "react-i18next";
import { Inline, Pill, Row, SyncMark, Thumbnail } from "../../../components/Common";
import { useLook } from "../../../context/LookContext";
import { useRecords } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { useUnitName } from "../../../hooks/useUnitName";
import { selectProblemSteps } from "../../../selectors/rentals";

const LOOKS = {
  reported: { icon: "alert-circle-outline", tone: "warning" },
  toDo: { icon: "hammer-wrench", tone: "accent" },
  resolved: { icon: "check-circle-outline", tone: "success" },
  unsent: { icon: "email-alert-outline", tone: "warning" },
  asked: { icon: "hammer-wrench", tone: "accent" },
  fixed: { icon: "check-circle-outline", tone: "success" },
};

const getRequestState = (problem) => {
  if (problem.status === "resolved") return "fixed";
  return listDatedSendings(problem).length ? "asked" : "unsent";
};

const stateOf = (problem) => {
  const { status, tenancyId, sendings } = problem;
  // A maintainer does not get the sendings.
  if (isRenterRequest(problem) && sendings) return getRequestState(problem);
  return status === "resolved" ? status : tenancyId ? "reported" : "toDo";
};

const URGENCY_LOOKS = {
  emergency: { icon: "alarm-light-outline", tone: "danger" },
  urgent: { icon: "clock-alert-outline", tone: "danger" },
};

const getUrgencyLook = (problem) => problem.status === "open" && URGENCY_LOOKS[getUrgency(problem)];

export const lookOfProblem = (problem) => getUrgencyLook(problem) || LOOKS[stateOf(problem)];

export const describeProblemState = (t, problem) => t(`problem.states.${stateOf(problem)}`);

export function ProblemPill({ problem }) {
  const { t } = useTranslation();
  const urgencyLook = getUrgencyLook(problem);
  return (
    <Inline>
      {urgencyLook && <Pill {...urgencyLook} label={t(`urgency.levels.${problem.urgency}`)} />}
      <Pill {...LOOKS[stateOf(problem)]} label={describeProblemState(t, problem)} />
    </Inline>
  );
}

/** A problem. Under its own unit (`alone`) it does not name the unit again. */
export default function ProblemRow({ row: problem, alone, ...props }) {
  const navigation = useNavigation();
  const format = useFormat();
  const where = useUnitName(problem.unitId);
  const { locale } = useLook();
  const visit = findCurrentVisit(problem, useRecords(selectProblemSteps, problem.id));
  const [photo] = problem.photoKeys;
  return (
    <Row
      {...lookOfProblem(problem)}
      leading={photo && <Thumbnail mediaKey={photo} />}
      title={problem.description}
      subtitle={joinDetails(!alone && where, problem.room, format.day(problem.createdAt))}
      excerpt={visit && describeStep(visit, { locale })}
      onPress={() => navigation.navigate("Problem", { id: problem.id })}
      {...props}
    >
      <ProblemPill problem={problem} />
      <SyncMark id={problem.id} />
    </Row>
  );
}
