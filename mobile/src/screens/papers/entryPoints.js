import { useNavigation } from "@react-navigation/native";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { dotted } from "../../hooks/useFormat";
import { PAPERS_ICON } from "./describePaper";
import { selectPapers } from "./selectors";

function PapersRow(props) {
  const navigation = useNavigation();
  return <Row icon={PAPERS_ICON} onPress={() => navigation.navigate("Papers")} {...props} />;
}

export function PapersCard() {
  const { t } = useTranslation();
  const papers = useRecords(selectPapers);
  if (!papers.length) return null;
  return (
    <Card rows>
      <PapersRow
        title={t("papers.count", { count: papers.length })}
        subtitle={dotted(...unique(papers.map(({ reading }) => reading?.seller[0])))}
      />
    </Card>
  );
}

export function PapersLink() {
  const { t } = useTranslation();
  return <PapersRow title={t("papers.add")} subtitle={t("papers.addHint")} />;
}
