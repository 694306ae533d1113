import { Row } from "../../../components/Common";
import { WORKSPACE_ICONS } from "../../../context/workspaces";
import SiteRow from "./SiteRow";

/** A customer's site, or a home or building of the user's own. */
export default function PlaceRow({ row: property, ...props }) {
  const { customerId, kind, name, address } = property;
  if (customerId) return <SiteRow row={property} {...props} />;
  const icon = WORKSPACE_ICONS[kind === "rental" ? "landlord" : "home"];
  return <Row icon={icon} tone="accent" title={name} subtitle={address} {...props} />;
}
