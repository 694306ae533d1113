import { useNavigation } from "@react-navigation/native";
import { BOOKED_STATUSES } from "@tendbook/domain/features/visits/visits.js";
import { memo, Suspense } from "react";
import { useTranslation } from "react-i18next";
import { Inline, Pill, Row, Text } from "../../../components/Common";
import { useClient, useRow } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { STATUS_LOOKS } from "./looks";
import StatusPills from "./StatusPills";
import { useVisit } from "./useVisit";

function SiteAddress({ job }) {
  const address = useRow("properties", job.propertyId)?.address;
  return (
    address && (
      <Text variant="small" tone="muted" lines={1}>
        {address}
      </Text>
    )
  );
}

/** A job. Under its own customer (`alone`) it does not name them again. */
function JobRow({ row: job, alone, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { user } = useClient();
  const customer = useRow("customers", job.customerId);
  const { when = t("job.notBooked"), who, technicianId } = useVisit(job);
  const isBooked = BOOKED_STATUSES.includes(job.status);
  return (
    <Row
      {...STATUS_LOOKS[job.status]}
      title={alone ? (job.problem ?? t("job.one")) : customer?.name}
      subtitle={!alone && job.problem}
      trailing={null}
      onPress={() => navigation.navigate("Job", { id: job.id })}
      {...props}
    >
      <Text variant="label" tone="onTint" lines={2}>
        {joinDetails(when, job.completedDate && format.money(job.total, job.currency))}
      </Text>
      {isBooked && !alone && (
        <Suspense>
          <SiteAddress job={job} />
        </Suspense>
      )}
      <Inline>
        <StatusPills job={job} />
        {!who && isBooked && (
          <Pill tone="warning" icon="account-question-outline" label={t("job.unassigned")} />
        )}
        {who && technicianId !== user.id && (
          <Text variant="small" tone="muted">
            {who}
          </Text>
        )}
      </Inline>
    </Row>
  );
}

export default memo(JobRow);
