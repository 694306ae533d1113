import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pill, Row, SyncMark, Thumbnail } from "../../../components/Common";
import { dotted, useFormat } from "../../../hooks/useFormat";
import { useUnitName } from "../../../hooks/useUnitName";

const LOOKS = {
  reported: { icon: "alert-circle-outline", tone: "warning" },
  toDo: { icon: "hammer-wrench", tone: "accent" },
  resolved: { icon: "check-circle-outline", tone: "success" },
};

const stateOf = ({ status, tenancyId }) =>
  status === "resolved" ? status : tenancyId ? "reported" : "toDo";

export const lookOfProblem = (problem) => LOOKS[stateOf(problem)];

export const describeProblemState = (t, problem) => t(`problem.states.${stateOf(problem)}`);

export function ProblemPill({ problem }) {
  const { t } = useTranslation();
  return <Pill {...lookOfProblem(problem)} label={describeProblemState(t, problem)} />;
}

/** A problem. Under its own unit (`alone`) it does not name the unit again. */
export default function ProblemRow({ row: problem, alone, ...props }) {
  const navigation = useNavigation();
  const format = useFormat();
  const where = useUnitName(problem.unitId);
  const [photo] = problem.photoKeys;
  return (
    <Row
      {...lookOfProblem(problem)}
      leading={photo && <Thumbnail mediaKey={photo} />}
      title={problem.description}
      subtitle={dotted(!alone && where, problem.room, format.day(problem.createdAt))}
      onPress={() => navigation.navigate("Problem", { id: problem.id })}
      {...props}
    >
      <ProblemPill problem={problem} />
      <SyncMark id={problem.id} />
    </Row>
  );
}
