import { useNavigation } from "@react-navigation/native";
import { Row, SyncMark } from "../../../components/Common";
import { useRow } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";

/** A customer's site. Under its own customer (`alone`) it does not name them again. */
export default function SiteRow({ row: site, alone, children, ...props }) {
  const navigation = useNavigation();
  const customer = useRow("customers", site.customerId);
  return (
    <Row
      icon="map-marker-outline"
      tone="accent"
      title={site.address ?? site.name}
      subtitle={joinDetails(!alone && customer?.name, site.address && site.name)}
      onPress={() => navigation.navigate("Property", { id: site.id })}
      {...props}
    >
      {children}
      <SyncMark id={site.id} />
    </Row>
  );
}
