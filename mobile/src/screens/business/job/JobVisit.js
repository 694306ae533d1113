import { useTranslation } from "react-i18next";
import { Card, Row, Text } from "../../../components/Common";
import VisitRows from "../../../components/Visits/VisitRows";
import { useRow } from "../../../context/RecordsContext";
import CustomerRow from "../customers/CustomerRow";
import SiteRow from "../customers/SiteRow";
import { iconSizeOn } from "./AddButton";

/** When, where and for whom. The address and notes are children, which a Row does not truncate. */
export default function JobVisit({ job, customer }) {
  const { t } = useTranslation();
  const site = useRow("properties", job.propertyId);
  return (
    <Card rows>
      <VisitRows job={job} buttonSize={iconSizeOn(job)} />
      {site && (
        <SiteRow row={site} title={site.name} subtitle={null}>
          {site.address && <Text>{site.address}</Text>}
        </SiteRow>
      )}
      {customer && <CustomerRow row={customer} subtitle={null} buttonSize={iconSizeOn(job)} />}
      {customer?.notes && (
        <Row icon="note-text-outline" title={t("customer.notes")}>
          <Text selectable>{customer.notes}</Text>
        </Row>
      )}
    </Card>
  );
}
