import { useTranslation } from "react-i18next";
import { WarrantyRow } from "../../components/Cards";
import { joinDetails } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";

/** A warranty away from its item's screen, so it names the item. */
export default function ItemWarrantyRow({ row: warranty, ...props }) {
  const { t } = useTranslation();
  const title = joinDetails(useParentLabel(warranty).label, warranty.provider ?? t("warranty.one"));
  return <WarrantyRow row={warranty} title={title} {...props} />;
}
