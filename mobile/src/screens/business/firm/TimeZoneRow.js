import { useTranslation } from "react-i18next";
import { Row } from "../../../components/Common";
import { deviceTimeZone } from "../../../device/timeZone";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { useIsAdmin } from "../useFirm";

/** "America/Los_Angeles" becomes "Los Angeles". */
const getCityName = (timeZone) => timeZone.split("/").at(-1).replaceAll("_", " ");

/** The firm's time zone. An admin whose device is in another can make that the firm's. */
export default function TimeZoneRow({ business }) {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  const timeZone = deviceTimeZone();
  const canChange = useIsAdmin(business) && timeZone !== business.timeZone;
  const question = {
    title: t("visit.timeZoneQuestion", { name: getCityName(timeZone) }),
    message: t("visit.timeZoneHelp"),
    action: t("customer.change"),
    danger: false,
  };
  const change = () => confirmedRun("editBusiness", { id: business.id, timeZone }, question);
  return (
    <Row
      icon="earth"
      title={t("visit.timeZone")}
      subtitle={business.timeZone && getCityName(business.timeZone)}
      onPress={canChange ? change : undefined}
    />
  );
}
