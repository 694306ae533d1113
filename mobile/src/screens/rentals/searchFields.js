import { stageOf } from "@tendbook/domain/features/rentals/inspections.js";
import { bindInspectionWording } from "@tendbook/domain/features/rentals/renterRecords.js";
import { getI18n } from "react-i18next";
import { selectPlace } from "../../selectors/equipment";
import { getUnitFields } from "../../selectors/rentals";
import { describeProblemState } from "./problems/ProblemRow";

export const getInspectionFields = (inspection) => {
  const t = bindInspectionWording(getI18n().t, inspection);
  return [
    t(`inspection.kinds.${inspection.kind}`),
    t(`inspection.stages.${stageOf(inspection)}`),
    inspection.buildingName,
    ...getUnitFields(inspection.unitLabel),
    ...inspection.tenantNames,
  ];
};

export const getProblemFields = (problem, view) => {
  const { description, room, resolution, reporterName } = problem;
  const { property, unit } = selectPlace(view, problem);
  const state = describeProblemState(getI18n().t, problem);
  return [description, room, resolution, reporterName, state, property, ...getUnitFields(unit)];
};
