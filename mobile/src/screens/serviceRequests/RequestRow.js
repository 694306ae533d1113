import { useNavigation } from "@react-navigation/native";
import { Row } from "../../components/Common";
import { joinDetails } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import RequestPill, { REQUEST_ICON, REQUEST_LOOKS } from "./RequestPill";
import { getRecipientName } from "./selectors";

/** Under its own item (`alone`), a request does not name the item again. */
export default function RequestRow({ row: request, alone, ...props }) {
  const navigation = useNavigation();
  const parent = useParentLabel(request);
  return (
    <Row
      icon={REQUEST_ICON}
      tone={REQUEST_LOOKS[request.status].tone}
      title={request.description}
      subtitle={joinDetails(getRecipientName(request), !alone && parent.label)}
      onPress={() => navigation.navigate("ServiceRequest", { id: request.id })}
      {...props}
    >
      <RequestPill request={request} />
    </Row>
  );
}
