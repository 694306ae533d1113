import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { Card, Row, Text } from "../../../components/Common";
import { useRow } from "../../../context/RecordsContext";
import CustomerRow from "../customers/CustomerRow";
import SiteRow from "../customers/SiteRow";
import { useVisit } from "../jobs/useVisit";
import { iconSizeOn } from "./AddButton";

/** When, where and for whom. The address and notes are children, which a Row does not truncate. */
export default function JobVisit({ job, customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useRow("properties", job.propertyId);
  const { when, who } = useVisit(job);
  const edit = () => navigation.navigate("JobEditor", { id: job.id });
  return (
    <Card rows>
      <Row
        icon="calendar-clock-outline"
        title={when ?? t("job.notBooked")}
        subtitle={who ?? t("job.unassigned")}
        onPress={isOpen(job) ? edit : undefined}
      />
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
