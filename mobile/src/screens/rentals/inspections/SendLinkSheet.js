import { INSPECTION_LINK_DAYS } from "@tendbook/domain/features/rentals/inspectionLinks.js";
import { isRenterInspection } from "@tendbook/domain/features/rentals/renterRecords.js";
import { Text } from "../../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { selectLandlordEmail } from "../renter/selectors";
import { useInspectionWording } from "./useInspectionWording";

/** A withdrawn invitation's address may be a stranger's, and an invitee at a check-out the next tenant's. */
const selectSignerEmail = (view, inspection) => {
  if (isRenterInspection(inspection)) return selectLandlordEmail(view, inspection);
  const isTenant = ({ userId, status }) =>
    userId || (status === "invited" && inspection.kind === "check_in");
  const { tenancyId } = inspection;
  const tenants = tenancyId ? view.find("memberships", { tenancyId }).filter(isTenant) : [];
  return (tenants.find(({ status }) => status !== "removed") ?? tenants[0])?.inviteEmail;
};

/** Mails the other party a link to sign. `link` is the one that it replaces, if there is one. */
export default function SendLinkSheet({ inspection, link, onClose }) {
  const t = useInspectionWording(inspection);
  const client = useClient();
  const knownEmail = useRecords(selectSignerEmail, inspection);
  const { id: inspectionId } = inspection;
  const form = useRecordForm(
    "sendLink",
    { email: "" },
    { id: inspectionId, email: link?.params.email ?? knownEmail },
  );
  return (
    <FormSheet
      form={form}
      title={t("inspectionLink.open")}
      saveLabel={t("mail.send")}
      onSave={({ email }) => client.run("sendInspectionLink", { inspectionId, email })}
      onClose={onClose}
    >
      <Text>{t("inspectionLink.help", { days: INSPECTION_LINK_DAYS })}</Text>
      <TextField
        name="email"
        kind="email"
        label={t("inspectionLink.email")}
        hint={link && t("inspectionLink.replaces")}
      />
    </FormSheet>
  );
}
