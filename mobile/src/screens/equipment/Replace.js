import { useNavigation } from "@react-navigation/native";
import { newId } from "@tendbook/domain/utils/ids.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Notice } from "../../components/Common";
import { useRecordForm } from "../../components/Fields";
import { BLANK_SCAN, useScannedLabel } from "../../components/Labels/useScannedLabel";
import { FormScreen, withRecord } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useToday } from "../../hooks/useToday";
import { KindFields, LabelFields, NameField, PurchaseFields } from "./ItemFields";

const startingValues = ({ name, category, type }, installDate) => ({
  ...{ name, category, type: type ?? "", installDate },
  ...{ brand: "", model: "", serial: "", manufactureDate: "" },
  ...{ purchaseDate: "", price: "", notes: "" },
  ...BLANK_SCAN,
});

function Replace({ row: old }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [successorId] = useState(newId);
  const form = useRecordForm("replace", startingValues(old, useToday()), null, {
    pinnedFields: ["installDate"],
  });
  const { scanner, save } = useScannedLabel(form, successorId);
  const row = { ...old, id: successorId };
  const { notice, listDecisions } = useFormDisclosures(form, { table: "items", row });

  return (
    <FormScreen
      form={form}
      title={t("replace.title")}
      saveLabel={t("replace.action")}
      onSave={(values) =>
        save({
          name: "replaceItem",
          input: { ...values, id: old.id, successorId, disclosures: listDecisions() },
        })
      }
      onSaved={() => navigation.replace("Item", { id: successorId })}
    >
      <Notice icon="swap-horizontal" message={t("replace.help", { name: old.name })} />
      {scanner}
      <Card>
        <NameField />
        {notice}
        <KindFields />
      </Card>
      <LabelFields id={successorId} propertyId={old.propertyId} />
      <PurchaseFields />
    </FormScreen>
  );
}

export default withRecord("items", Replace, { capability: "edit" });
