import { useNavigation } from "@react-navigation/native";
import { isInForce, selectMainWarranty } from "@tendbook/domain/features/equipment/warranty.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { describeListedWarranty } from "../../components/Equipment/describeWarrantyName";
import {
  DateField,
  PhotosField,
  SelectField,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { photoEdits } from "../../components/Fields/photoEdits";
import { FormScreen, PermissionGate } from "../../components/Page";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { selectWarranties } from "../../selectors/equipment";
import { iconOfItem } from "../../styles/equipmentIcons";

const BLANK = { fault: "", faultDate: "", warrantyId: "", photoKeys: [], newPhotos: [] };

const PHOTO_COMMANDS = { add: "addClaimPhoto", remove: "removeClaimPhoto" };

/** The equipment's own warranty, unless only one on a firm's work is in force. */
const selectLikelyWarranty = (warranties, today) => {
  const main = selectMainWarranty(warranties, today);
  return [main, ...warranties].find((one) => one && isInForce(one, today)) ?? main;
};

function CoverageFields({ warranties }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [faultDate, warrantyId] = useWatch({ name: ["faultDate", "warrantyId"] });
  const chosen = warranties.find(({ id }) => id === warrantyId);
  const isOutsideTerm = Boolean(chosen && faultDate) && !isInForce(chosen, faultDate);
  const describeTerm = (warranty) =>
    warranty.lifetime
      ? t("warranty.lifetime")
      : t("warranty.until", { date: format.dateOf(warranty, "endDate") });
  const options = warranties.map((warranty) => ({
    value: warranty.id,
    label: joinDetails(describeListedWarranty(t, warranty), describeTerm(warranty)),
  }));
  return (
    <>
      <DateField
        name="faultDate"
        label={t("claim.faultDate")}
        warning={isOutsideTerm ? t("claim.notCovered") : undefined}
      />
      {options.length > 0 && (
        <SelectField name="warrantyId" label={t("warranty.one")} options={options} />
      )}
    </>
  );
}

function ClaimForm({ item, claim, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const today = useToday();
  const warranties = useRecords(selectWarranties, item.id);
  // As it was on opening: a photo that arrives from another device meanwhile was not removed.
  const [opened] = useState(claim);
  const form = useRecordForm(
    "claim",
    BLANK,
    claim ?? {
      faultDate: params.faultDate ?? today,
      warrantyId: params.warrantyId ?? selectLikelyWarranty(warranties, today)?.id,
    },
    { pinnedFields: claim ? [] : ["faultDate"] },
  );

  const add = ({ newPhotos: files, ...values }) =>
    client.run(
      "addClaim",
      { ...values, itemId: item.id, photoKeys: files.map(({ key }) => key) },
      { files },
    );
  const edit = (values, { changes, seen }) =>
    client.runAll([
      { name: "editClaim", input: { ...changes, id: claim.id }, seen },
      ...photoEdits({ ...PHOTO_COMMANDS, target: { id: claim.id }, opened }, values),
    ]);
  const frame = claim
    ? { title: t("claim.edit"), onSave: edit }
    : {
        title: t("claim.one"),
        onSave: add,
        onSaved: ({ id }) => navigation.replace("Claim", { id }),
      };

  return (
    <FormScreen form={form} {...frame}>
      <Card rows>
        <Row
          icon={iconOfItem(item)}
          title={item.name}
          subtitle={joinDetails(item.brand, item.model)}
        />
      </Card>
      <Card>
        <TextField
          name="fault"
          kind="multiline"
          label={t("claim.fault")}
          placeholder={t("claim.faultExample")}
        />
        <CoverageFields warranties={warranties} />
        <PhotosField />
      </Card>
    </FormScreen>
  );
}

/** Edits the claim `id`, or adds one to `itemId`, optionally with `warrantyId` and `faultDate`. */
export default function ClaimEditor({ route: { params = {} } }) {
  const claim = useRow("claims", params.id);
  const item = useRow("items", claim?.itemId ?? params.itemId);
  return (
    <PermissionGate capability="edit" row={item}>
      <ClaimForm {...{ item, claim, params }} />
    </PermissionGate>
  );
}
