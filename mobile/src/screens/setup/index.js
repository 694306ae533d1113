import SetupGrid from "./grid/SetupGrid";
import HousePlan from "./plan/HousePlan";
import { PropertySetupLinks, WorkspaceSetupLinks } from "./SetupLinks";
import LabelWalk from "./walk/LabelWalk";

export default {
  screens: {
    SetupGrid: { component: SetupGrid, path: "properties/:id/setup" },
    HousePlan: { component: HousePlan, path: "properties/:id/plan" },
    LabelWalk: { component: LabelWalk, path: "properties/:id/walk" },
  },
  slots: { propertyLinks: [PropertySetupLinks], moreSetupLinks: [WorkspaceSetupLinks] },
};
