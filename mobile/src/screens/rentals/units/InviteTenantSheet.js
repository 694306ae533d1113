import { listOngoingTenancies } from "@tendbook/domain/features/rentals/tenancies.js";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { ChoiceField, DateField } from "../../../components/Fields";
import InviteSheet from "../../../components/Members/InviteSheet";
import { useRecords } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { describeTenancy, selectTenancies } from "../../../selectors/rentals";

function TenancyFields({ tenancies, getStartDate }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const tenancyId = useWatch({ name: "tenancyId" });
  const chosen = tenancies.find(({ id }) => id === tenancyId);
  const options = [
    ...tenancies.map((tenancy) => ({ value: tenancy.id, label: describeTenancy(tenancy) })),
    { value: "", label: t("tenancy.new") },
  ];
  return (
    <>
      {tenancies.length > 0 && (
        <ChoiceField
          name="tenancyId"
          label={t("tenancy.one")}
          options={options}
          onChange={(id) => setValue("startDate", getStartDate(id))}
        />
      )}
      {chosen ? (
        <Notice message={t("tenancy.joins", { name: describeTenancy(chosen) })} />
      ) : (
        <DateField name="startDate" label={t("tenancy.startDate")} />
      )}
    </>
  );
}

/** Invites someone to the tenancy `tenancyId` or, by default, to a new one. */
export default function InviteTenantSheet({ unitId, tenancyId = "", onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const tenancies = listOngoingTenancies(useRecords(selectTenancies, unitId));
  const getStartDate = (chosenId) =>
    tenancies.find(({ id }) => id === chosenId)?.startDate ?? today;
  return (
    <InviteSheet
      title={t("tenancy.invite")}
      scope={{ scopeType: "unit", scopeId: unitId }}
      extra={{ tenancyId, startDate: getStartDate(tenancyId) }}
      onClose={onClose}
    >
      <TenancyFields tenancies={tenancies} getStartDate={getStartDate} />
    </InviteSheet>
  );
}
