import { useNavigation } from "@react-navigation/native";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { describeUnfiledPaper, PAPERS_ICON } from "../../components/Equipment/unfiledPaper";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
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
        subtitle={joinDetails(...unique(papers.map(({ reading }) => reading?.seller[0])))}
      />
    </Card>
  );
}

export function PaperHitRow({ row: paper, ...props }) {
  return <Row icon={PAPERS_ICON} title={describeUnfiledPaper(paper)} {...props} />;
}

export function PapersLink() {
  const { t } = useTranslation();
  return <PapersRow title={t("papers.add")} subtitle={t("papers.addHint")} />;
}
