import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { DateField } from "../../../components/Fields";
import InviteSheet from "../../../components/Members/InviteSheet";
import { useRecords } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { isCheckedOut, selectOccupancy } from "../../../selectors/rentals";

function OpenTenancyNotice({ tenancyId }) {
  const { t } = useTranslation();
  const checkedOut = useRecords(isCheckedOut, tenancyId);
  return (
    <Notice
      tone="warning"
      message={t(checkedOut ? "errors.tenancy_checked_out" : "tenancy.joins")}
    />
  );
}

export default function InviteTenantSheet({ unitId, onClose }) {
  const { t } = useTranslation();
  const { tenancy } = useRecords(selectOccupancy, unitId);
  return (
    <InviteSheet
      title={t("tenancy.invite")}
      scope={{ scopeType: "unit", scopeId: unitId }}
      roles={["tenant"]}
      extra={{ startDate: useToday() }}
      onClose={onClose}
    >
      {tenancy ? (
        <OpenTenancyNotice tenancyId={tenancy.id} />
      ) : (
        <DateField name="startDate" label={t("tenancy.startDate")} />
      )}
    </InviteSheet>
  );
}
