import Inspection from "./inspections/Inspection";
import { CommentsEditor, ReadingsEditor } from "./inspections/InspectionForms";
import InspectionRow from "./inspections/InspectionRow";
import RoomEditor from "./inspections/RoomEditor";
import SignInspection from "./inspections/SignInspection";
import TenantPhotosEditor from "./inspections/TenantPhotosEditor";
import ThumbnailPrefetcher from "./inspections/ThumbnailPrefetcher";
import { ItemTenancyCard, UnitFields } from "./ItemSlots";
import { EmergencyNumberPrompt } from "./landlord/EmergencyNumber";
import Problem from "./problems/Problem";
import ProblemRow from "./problems/ProblemRow";
import Problems, { ProblemsLink } from "./problems/Problems";
import ReportProblem from "./problems/ReportProblem";
import ResolveProblem from "./problems/ResolveProblem";
import Properties from "./Properties";
import { LandlordLinks, UnitsCard } from "./PropertySlots";
import RentalNotices from "./RentalNotices";
import RenterCard, { HomeRenterCard } from "./renter/RenterCard";
import RequestRepair from "./renter/RequestRepair";
import { getInspectionFields, getProblemFields } from "./searchFields";
import { OpenTaskReports, TaskReportControls } from "./taskReports/TaskReports";
import CopyEquipment from "./units/CopyEquipment";
import FirstUnitsNotice from "./units/FirstUnitsNotice";
import TenantSharing from "./units/TenantSharing";
import Unit from "./units/Unit";
import UnitHitRow from "./units/UnitHitRow";

/** A home's Records also keep the signed inspections of every place that the user once rented. */
const findInspections = (view, { kind, scopes }) => {
  const isOthers = ({ scope }) =>
    !view.find("memberships", { scope, role: "owner", status: "active" }).length;
  return view
    .find("inspections")
    .filter((one) => scopes.includes(one.scope) || (kind === "home" && isOthers(one)));
};

export default {
  tabs: {
    Properties: { component: Properties, path: "properties", icon: "office-building-outline" },
  },
  screens: {
    Unit: { component: Unit, path: "units/:id" },
    CopyEquipment: { component: CopyEquipment, path: "units/:id/copy" },
    TenantSharing: { component: TenantSharing, path: "properties/:id/sharing" },
    Problems: { component: Problems, path: "problems" },
    Problem: { component: Problem, path: "problems/:id" },
    ReportProblem: { component: ReportProblem, path: "units/:id/report" },
    ResolveProblem: { component: ResolveProblem, path: "problems/:id/resolve" },
    Inspection: { component: Inspection, path: "inspections/:id" },
    RoomEditor: { component: RoomEditor, path: "inspections/:id/room" },
    ReadingsEditor: { component: ReadingsEditor, path: "inspections/:id/readings" },
    CommentsEditor: { component: CommentsEditor, path: "inspections/:id/comments" },
    TenantPhotosEditor: { component: TenantPhotosEditor, path: "inspections/:id/photos" },
    RequestRepair: { component: RequestRepair, path: "properties/:id/repair" },
    SignInspection: { component: SignInspection, path: "inspections/:id/sign" },
  },
  slots: {
    background: [ThumbnailPrefetcher],
    homeNotices: [FirstUnitsNotice, RentalNotices, OpenTaskReports, HomeRenterCard],
    propertyCards: [UnitsCard, RenterCard],
    propertyLinks: [LandlordLinks],
    itemFields: [UnitFields],
    itemCards: [ItemTenancyCard],
    homeSections: [EmergencyNumberPrompt],
    taskControls: [TaskReportControls],
    moreLinks: [ProblemsLink],
    searchSources: [
      { table: "units", Row: UnitHitRow, screen: "Unit" },
      { table: "tenancies", group: "units", idField: "unitId", excerptFields: ["name"] },
      {
        table: "memberships",
        group: "units",
        idField: "scopeId",
        excerptFields: ["displayName", "inviteEmail"],
      },
      {
        table: "inspections",
        Row: InspectionRow,
        screen: "Inspection",
        excerptFields: ["tenantComments", "keys", "otherMeters"],
      },
      {
        table: "problems",
        Row: ProblemRow,
        screen: "Problem",
        excerptFields: ["resolution", "notes", "reporterName", "provider"],
      },
      {
        table: "problemSteps",
        group: "problems",
        idField: "problemId",
        excerptFields: ["text", "visitorName"],
      },
    ],
    recordKinds: [
      {
        key: "inspections",
        find: findInspections,
        dateOf: ({ date }) => date,
        textOf: getInspectionFields,
        Row: InspectionRow,
        Detail: Inspection,
        screen: "Inspection",
      },
      {
        key: "problems",
        find: (view, { scopes }) => view.find("problems", { scope: scopes }),
        dateOf: ({ createdAt }) => createdAt,
        textOf: getProblemFields,
        Row: ProblemRow,
        Detail: Problem,
        screen: "Problem",
      },
    ],
  },
};
