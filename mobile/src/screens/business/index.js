import BusinessEditor from "./BusinessEditor";

export default {
  screens: { BusinessEditor: { component: BusinessEditor, path: "edit/business" } },
};
