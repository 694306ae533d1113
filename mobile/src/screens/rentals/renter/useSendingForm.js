import { NOTED_METHODS } from "@tendbook/domain/features/rentals/renterRecords.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField, DateField, TextField, useRecordForm } from "../../../components/Fields";
import { checkWorkDate } from "../../../components/Maintenance/checkWorkDate";
import { useRecords, useRow } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { AddressField, listAddressEdits } from "./homeAddress";
import { selectLandlordEmail } from "./selectors";

const BLANK = { method: "app", email: "", date: "", address: "" };

const selectEmail = (view, propertyId, createdAt) =>
  selectLandlordEmail(view, { propertyId, createdAt });

/**
 * A form that says how the landlord is, or was, told about `problem`, which may be unsaved. Returns
 * the `form`, its `fields` and `saveLabel`, and `listOperations(problemId, values)`.
 * `blank` adds values to the form.
 */
export const useSendingForm = (problem, blank) => {
  const { t } = useTranslation();
  const today = useToday();
  const home = useRow("properties", problem.propertyId);
  const knownEmail = useRecords(selectEmail, problem.propertyId, problem.createdAt);
  const methods = problem.resolvedDate ? NOTED_METHODS : ["app", ...NOTED_METHODS];
  const form = useRecordForm(
    "sending",
    { ...BLANK, email: knownEmail ?? "", ...blank },
    { id: problem.id, method: methods[0], date: today, address: home.address },
    { pinnedFields: ["date"] },
  );
  const isMailed = useWatch({ control: form.control, name: "method" }) === "app";

  const listOperations = (id, { method, email, date, address }) => {
    if (method === "app") {
      const mail = { name: "mailRepairRequest", input: { id, email } };
      return home.address ? [mail] : [...listAddressEdits(home, address), mail];
    }
    checkWorkDate(date, today);
    return [{ name: "noteRepairRequest", input: { id, method, date } }];
  };

  const fields = (
    <>
      <ChoiceField
        name="method"
        label={t("repairRequest.method")}
        options={methods.map((value) => ({ value, label: t(`repairRequest.methods.${value}`) }))}
      />
      {isMailed ? (
        <TextField
          name="email"
          kind="email"
          label={t("inspectionLink.email_renter")}
          hint={t("repairRequest.mailHint")}
        />
      ) : (
        <DateField name="date" label={t("repairRequest.date")} />
      )}
      {isMailed && !home.address && <AddressField />}
    </>
  );
  const saveLabel = t(isMailed ? "problem.send" : "common.save");
  return { form, fields, saveLabel, listOperations };
};
