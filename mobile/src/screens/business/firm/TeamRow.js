import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";
import { memberName, selectTeam } from "../../../selectors/business";

export default function TeamRow({ business: { id, scope } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useRecords(selectTeam, scope);
  return (
    <Row
      icon="account-hard-hat-outline"
      title={t("people.team")}
      subtitle={joinDetails(...team.map(memberName))}
      onPress={() => navigation.navigate("People", { id })}
    />
  );
}
