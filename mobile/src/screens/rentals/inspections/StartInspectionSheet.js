import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField, FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { useFormat } from "../../../hooks/useFormat";
import { describeTenancy } from "../../../selectors/rentals";
import { describeStay } from "../units/describeStay";
import LayoutField, { listLayouts } from "./LayoutField";

const NEW_TENANT = "new";

export const findDraft = (tenancy, kind) =>
  [tenancy?.checkIn, tenancy?.checkOut].find((row) => row?.kind === kind && !row.lockedAt);

/** Nothing is chosen for the user where two could be meant. */
const getDefaultChoice = (kind, [first, second]) => {
  if (!first) return NEW_TENANT;
  return second || (kind === "check_in" && first.checkIn?.lockedAt) ? "" : first.id;
};

/**
 * Asks whose inspection this is, among the tenancies in `candidates`, and with which rooms it
 * starts. It calls `onStart(tenancy, input)`, with no tenancy for a new tenant.
 */
export default function StartInspectionSheet({
  unitId,
  kind,
  candidates,
  lastRooms,
  onStart,
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const layouts = listLayouts(t, lastRooms);
  const blank = {
    choice: getDefaultChoice(kind, candidates),
    tenantName: "",
    layout: layouts.last ? "last" : "oneBedroom",
  };
  // The id keeps a separate draft of this form for each unit and kind.
  const form = useRecordForm("startInspection", blank, { id: `${unitId}/${kind}` });
  const { choice, layout } = useWatch({ control: form.control });
  const tenancy = candidates.find(({ id }) => id === choice);
  const draft = findDraft(tenancy, kind);
  const needsRooms = Boolean(choice) && !draft && !(kind === "check_out" && tenancy?.checkIn);

  const start = ({ tenantName }) => {
    if (!tenancy && choice !== NEW_TENANT) throw invalidField("choice", "tenant_not_chosen");
    if (!tenancy && !tenantName.trim()) throw invalidField("tenantName", "required");
    return onStart(tenancy, {
      ...(!tenancy && { tenantName }),
      ...(needsRooms && { rooms: layouts[layout].map((room) => ({ room })) }),
    });
  };
  const options = [
    ...candidates.map((candidate) => ({ value: candidate.id, label: describeTenancy(candidate) })),
    { value: NEW_TENANT, label: t("tenancy.someoneElse") },
  ];

  return (
    <FormSheet
      form={form}
      title={t(`inspection.whose.${kind}`)}
      saveLabel={t(draft ? "inspection.continue" : "inspection.begin")}
      onSave={start}
      onClose={onClose}
    >
      {candidates.length > 0 && (
        <ChoiceField
          name="choice"
          label={t("inspection.parties.tenant")}
          hint={tenancy && describeStay(t, format, tenancy)}
          options={options}
        />
      )}
      {choice === NEW_TENANT && (
        <TextField
          name="tenantName"
          autoCapitalize="words"
          label={t("tenancy.name")}
          hint={t("tenancy.nameHint")}
        />
      )}
      {needsRooms && <LayoutField layouts={layouts} />}
    </FormSheet>
  );
}
