import { usePermission } from "../../hooks/usePermission";
import Missing from "./Missing";

/** Guards a screen that a link or a draft can open for a user without `capability` on `row`. */
export default function PermissionGate({ capability, row, children }) {
  return usePermission(capability, row) ? children : <Missing isForbidden={Boolean(row)} />;
}
