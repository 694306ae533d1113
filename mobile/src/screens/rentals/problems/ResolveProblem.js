import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../../components/Common";
import { DateField, PhotosField, TextField, useRecordForm } from "../../../components/Fields";
import { checkWorkDate } from "../../../components/Maintenance/checkWorkDate";
import CostFields from "../../../components/Maintenance/CostFields";
import { FormScreen, withRecord } from "../../../components/Page";
import { useClient } from "../../../context/RecordsContext";
import { useCurrency } from "../../../hooks/useCurrency";
import { useToday } from "../../../hooks/useToday";
import { useUnitName } from "../../../hooks/useUnitName";
import EquipmentField from "./EquipmentField";
import { lookOfProblem } from "./ProblemRow";

const BLANK = {
  summary: "",
  date: "",
  itemId: "",
  cost: "",
  provider: "",
  notes: "",
  photoKeys: [],
  newPhotos: [],
};

/** Service record fields. They are shown once an item is selected, or while any has a value. */
function EntryDetails({ propertyId }) {
  const currency = useCurrency(propertyId);
  const { itemId, cost, provider, notes, newPhotos } = useWatch();
  if (!(itemId || cost || provider || notes || newPhotos.length)) return null;
  return (
    <Card>
      <CostFields currency={currency} />
      <PhotosField />
    </Card>
  );
}

function ResolveProblem({ row: problem }) {
  const { t } = useTranslation();
  const client = useClient();
  const { id, propertyId, unitId, itemId, tenancyId } = problem;
  const today = useToday();
  const form = useRecordForm(BLANK, { date: today, itemId });

  const save = ({ newPhotos: files, ...values }) => {
    checkWorkDate(values.date, today);
    const photoKeys = files.map(({ key }) => key);
    return client.run("resolveProblem", { ...values, id, photoKeys }, { files });
  };

  return (
    <FormScreen form={form} title={t("problem.resolve")} onSave={save}>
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
          hint={tenancyId && t("problem.summaryHint")}
        />
        <DateField name="date" label={t("entry.date")} />
        <EquipmentField propertyId={propertyId} unitId={unitId} hint={t("problem.historyHint")} />
      </Card>
      <EntryDetails propertyId={propertyId} />
    </FormScreen>
  );
}

export default withRecord("problems", ResolveProblem);
