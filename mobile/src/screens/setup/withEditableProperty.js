import { Missing, withRecord } from "../../components/Page";
import { usePermission } from "../../hooks/usePermission";

/** Makes a screen that gets the route's `property`, for users who may edit it. */
export const withEditableProperty = (Component) =>
  withRecord("properties", function EditablePropertyScreen({ row: property }) {
    return usePermission("edit", property) ? <Component property={property} /> : <Missing />;
  });
