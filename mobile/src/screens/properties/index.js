import Property from "./Property";
import PropertyEditor from "./PropertyEditor";

export default {
  screens: {
    Property: { component: Property, path: "properties/:id" },
    PropertyEditor: { component: PropertyEditor, path: "edit/property" },
  },
  slots: { propertyDetail: [Property] },
};
