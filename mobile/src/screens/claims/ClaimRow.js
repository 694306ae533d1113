import { useNavigation } from "@react-navigation/native";
import { Row, SyncMark } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import ClaimPill, { CLAIM_ICON, CLAIM_LOOKS } from "./ClaimPill";

/** Under its own item (`alone`), a claim does not name the item again. */
export default function ClaimRow({ row: claim, alone, ...props }) {
  const navigation = useNavigation();
  const item = useRow("items", claim.itemId);
  const warranty = useRow("warranties", claim.warrantyId);
  const location = joinDetails(item?.name, usePlaceName(item));
  return (
    <Row
      icon={CLAIM_ICON}
      tone={CLAIM_LOOKS[claim.status].tone}
      title={claim.fault}
      subtitle={joinDetails(!alone && location, warranty?.provider)}
      onPress={() => navigation.navigate("Claim", { id: claim.id })}
      {...props}
    >
      <ClaimPill claim={claim} />
      <SyncMark id={claim.id} />
    </Row>
  );
}
