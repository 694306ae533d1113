import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import CustomerRow from "./customers/CustomerRow";

// What a firm adds to the screens that it shares with households.

function LinkRow({ icon, label, screen, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Row icon={icon} title={t(label)} onPress={() => navigation.navigate(screen, params)} />;
}

function NewJobRow(params) {
  return (
    <LinkRow icon="clipboard-plus-outline" label="job.add" screen="JobEditor" params={params} />
  );
}

const useIsAtSite = (item) => Boolean(useRow("properties", item?.propertyId)?.customerId);

export function BusinessLink({ workspace: { id, kind } }) {
  if (kind !== "business") return null;
  return (
    <LinkRow icon="briefcase-outline" label="firm.profile" screen="Business" params={{ id }} />
  );
}

export function SiteLinks({ property }) {
  const customer = useRow("customers", property.customerId);
  if (!customer) return null;
  return (
    <>
      <NewJobRow propertyId={property.id} />
      <CustomerRow row={customer} />
    </>
  );
}

export function ItemJobLink({ item }) {
  return useIsAtSite(item) && <NewJobRow itemId={item.id} />;
}

export function EntryJobLink({ entry: { itemId, jobId } }) {
  if (!useIsAtSite(useRow("items", itemId)) || !jobId) return null;
  return (
    <Card rows>
      <LinkRow icon="clipboard-text-outline" label="job.open" screen="Job" params={{ id: jobId }} />
    </Card>
  );
}
