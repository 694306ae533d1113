import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { useFeedback } from "../../hooks/useFeedback";
import { errorLog, shareErrorLog } from "../../services/errorLog";

export default function ErrorLogCard() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const share = async () =>
    (await errorLog.list()).length > 0 ? shareErrorLog() : toast(t("errorLog.empty"));
  return (
    <Card rows>
      <Row
        icon="bug-outline"
        title={t("errorLog.share")}
        subtitle={t("errorLog.help")}
        onPress={share}
      />
    </Card>
  );
}
