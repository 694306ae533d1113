import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FormSheet, useRecordForm } from "../../../components/Fields";
import { useClient } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import LayoutField, { listLayouts } from "../inspections/LayoutField";
import { AddressField, listAddressEdits } from "./homeAddress";

/** Starts a renter's record that has no move-in to take its rooms from. */
export default function StartRecordSheet({ home, kind, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const date = useToday();
  const layouts = listLayouts(t);
  const form = useRecordForm("startRecord", { address: "", layout: "oneBedroom" }, home);

  const start = async ({ address, layout }) => {
    const rooms = layouts[layout].map((room) => ({ room }));
    const rows = await client.runAll([
      ...listAddressEdits(home, address),
      { name: "startRenterInspection", input: { propertyId: home.id, kind, date, rooms } },
    ]);
    navigation.navigate("Inspection", { id: rows.at(-1).id });
  };

  return (
    <FormSheet
      form={form}
      title={t(`renter.start.${kind}`)}
      saveLabel={t("inspection.begin")}
      onSave={start}
      onClose={onClose}
    >
      <AddressField />
      <LayoutField layouts={layouts} />
    </FormSheet>
  );
}
