import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { selectHandover } from "../../selectors/handovers";
import OfferMail from "./OfferMail";

/** Says on a property that it is on offer, or has been handed over. */
export default function SaleNotice({ property: { id, soldAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const offer = useRecords(selectHandover, id, "offered");

  if (soldAt) {
    return (
      <Notice
        icon="lock-outline"
        title={t("handover.soldOn", { date: format.day(soldAt) })}
        message={t("handover.soldHelp")}
        actions={[{ label: t("export.title"), onPress: () => navigation.navigate("Export") }]}
      />
    );
  }
  if (!offer) return null;
  const open = () => navigation.navigate("Handover", { id: offer.id });
  return (
    <>
      <Notice
        icon="home-export-outline"
        title={t("handover.offeredTo", { email: offer.buyerEmail })}
        message={t("handover.offeredHelp")}
        actions={[{ label: t("handover.see"), onPress: open }]}
      />
      <OfferMail handoverId={offer.id} />
    </>
  );
}
