import { sortedBy } from "../../utils/lists.js";
import { selectInspection } from "./tenancies.js";

// A renter whose landlord has no account keeps inspections and problems in their own home's scope,
// with no unit and no tenancy.

/** How a renter can say that they asked for a repair. One that Tendbook mailed has "app". */
export const NOTED_METHODS = ["phone", "text", "in_person", "letter", "email"];

const END_OF_TIME = "9999";

export const isRenterInspection = ({ recordedBy }) => recordedBy === "tenant";

export const isRenterRequest = ({ unitId }) => !unitId;

/** Returns i18next's `t`, which for a renter's own `inspection` prefers keys that end in "_renter". */
export const bindInspectionWording = (t, inspection) =>
  isRenterInspection(inspection) ? (key, values) => t(key, { ...values, context: "renter" }) : t;

export const getRenterInspectionFilter = (propertyId) => ({ propertyId, recordedBy: "tenant" });

/** Returns the query, by table, for the records that `selectStay` needs. */
export const buildStayQueries = (propertyId) => ({
  inspections: getRenterInspectionFilter(propertyId),
  problems: { propertyId, unitId: null },
});

/**
 * Returns the `checkIn`, `checkOut` and `problems` of one stay in a home: the stay that includes
 * `instant`, by default the current one. A signed check-out ends a stay.
 */
export const selectStay = ({ inspections, problems = [] }, instant = END_OF_TIME) => {
  const checkOuts = inspections.filter(({ kind, lockedAt }) => kind === "check_out" && lockedAt);
  const countEarlierStays = (at) => checkOuts.filter(({ lockedAt }) => lockedAt < at).length;
  const isInStay = ({ createdAt }) => countEarlierStays(createdAt) === countEarlierStays(instant);
  return {
    checkIn: selectInspection(inspections.filter(isInStay), "check_in"),
    checkOut: selectInspection(inspections.filter(isInStay), "check_out"),
    problems: problems.filter(isInStay),
  };
};

/** Returns the times that a problem reached the landlord, oldest first. An unsent mail has no date. */
export const listDatedSendings = ({ sendings }) =>
  sortedBy(sendings?.filter(({ date }) => date) ?? [], ({ date }) => date);

/** Returns what a check-out says of those `problems` that the landlord was told about. */
export const summarizeRepairRequests = (problems) => {
  const requests = problems.map((problem) => ({
    description: problem.description,
    sendings: listDatedSendings(problem).map(({ date, method, email }) => ({
      date,
      method,
      email,
    })),
    resolvedDate: problem.resolvedDate,
  }));
  return sortedBy(
    requests.filter(({ sendings }) => sendings.length),
    ({ sendings }) => sendings[0].date,
  );
};
