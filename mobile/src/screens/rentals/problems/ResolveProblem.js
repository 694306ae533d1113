import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import CoverageNotice from "../../../components/Claims/CoverageNotice";
import { Card, Row } from "../../../components/Common";
import { DateField, PhotosField, TextField, useRecordForm } from "../../../components/Fields";
import { checkWorkDate } from "../../../components/Maintenance/checkWorkDate";
import CostFields from "../../../components/Maintenance/CostFields";
import { FormScreen, withRecord } from "../../../components/Page";
import { useFormDisclosures } from "../../../components/Sharing/useFormDisclosures";
import { useClient, useRow } from "../../../context/RecordsContext";
import { useCurrency } from "../../../hooks/useCurrency";
import { useToday } from "../../../hooks/useToday";
import { useUnitName } from "../../../hooks/useUnitName";
import EquipmentField from "./EquipmentField";
import { lookOfProblem } from "./ProblemRow";

const BLANK = {
  summary: "",
  date: "",
  itemId: null,
  cost: "",
  provider: "",
  notes: "",
  photoKeys: [],
  newPhotos: [],
};

/** Only an item's history keeps photos. They stay in view while any is attached. */
function EntryDetails({ propertyId, scope }) {
  const currency = useCurrency(propertyId);
  const { itemId, newPhotos } = useWatch();
  return (
    <Card>
      <CostFields currency={currency} scope={scope} />
      {Boolean(itemId || newPhotos.length) && <PhotosField />}
    </Card>
  );
}

function ResolveProblem({ row: problem }) {
  const { t } = useTranslation();
  const client = useClient();
  const { id, scope, propertyId, unitId, cost, provider, notes } = problem;
  const today = useToday();
  const item = useRow("items", problem.itemId);
  const isOutOfUse = Boolean(problem.itemId && (!item || item.deletedAt || item.retiredDate));
  // A null `itemId` is a question not yet answered, and "" is the answer "no item".
  const itemId = isOutOfUse ? null : (problem.itemId ?? "");
  const form = useRecordForm(
    "resolveProblem",
    BLANK,
    { date: today, itemId, cost, provider, notes },
    { pinnedFields: ["date"] },
  );
  const [serviceRecordId] = useState(newId);
  const chosenItemId = useWatch({ control: form.control, name: "itemId" });
  const { notice, listDecisions } = useFormDisclosures(
    form,
    { table: "problems", row: problem, fieldMap: { resolution: "summary" } },
    ...(chosenItemId ? [{ table: "serviceRecords", row: { id: serviceRecordId, scope } }] : []),
  );

  const save = ({ newPhotos: files, ...values }) => {
    if (values.itemId === null) throw invalidField("itemId", "item_out_of_use");
    checkWorkDate(values.date, today);
    const photoKeys = files.map(({ key }) => key);
    const input = { ...values, id, serviceRecordId, photoKeys, disclosures: listDecisions() };
    return client.run("resolveProblem", input, { files });
  };

  return (
    <FormScreen
      form={form}
      title={t(unitId ? "problem.resolve" : "repairRequest.fix")}
      onSave={save}
    >
      <Card rows>
        <Row
          {...lookOfProblem(problem)}
          title={problem.description}
          subtitle={useUnitName(unitId)}
        />
      </Card>
      <Card>
        <TextField
          name="summary"
          label={t("entry.summary")}
          placeholder={t("entry.summaryExample")}
        />
        {notice}
        <DateField name="date" label={t("entry.date")} />
        <EquipmentField
          propertyId={propertyId}
          unitId={unitId}
          replacedItem={item?.retiredDate && !item.deletedAt ? item : null}
          hint={isOutOfUse ? t("errors.item_out_of_use") : chosenItemId && t("problem.historyHint")}
        />
      </Card>
      {chosenItemId ? <CoverageNotice itemId={chosenItemId} /> : null}
      <EntryDetails propertyId={propertyId} scope={scope} />
    </FormScreen>
  );
}

export default withRecord("problems", ResolveProblem, { capability: "logWork" });
