import { useNavigation } from "@react-navigation/native";
import { sumPayments } from "@tendbook/domain/features/billing/balance.js";
import { LINE_KINDS } from "@tendbook/domain/features/business/inputRules.js";
import { totalsOf } from "@tendbook/domain/features/business/invoice.js";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import Charges from "../../../components/Billing/Charges";
import { LINE_ICONS } from "../../../components/Billing/lineIcons";
import { Button, Inline, Notice, PickerSheet, Section } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { useFormat } from "../../../hooks/useFormat";
import { selectPricesByUse } from "../../../selectors/billing";
import AddButton from "./AddButton";
import { useOfferReissue } from "./useJobSteps";

function PricePicker({ prices, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = useMemo(
    () =>
      prices.map(({ id, kind, description, unitPrice, currency }) => ({
        value: id,
        icon: LINE_ICONS[kind],
        label: description,
        detail: format.money(unitPrice, currency),
      })),
    [prices, format],
  );
  return <PickerSheet title={t("priceList.title")} options={options} {...props} />;
}

function AddButtons({ job, hasLines, onAdd }) {
  const { t } = useTranslation();
  return (
    <>
      <Inline>
        {LINE_KINDS.map((kind) => (
          <AddButton
            key={kind}
            job={job}
            label={t(`line.addKind.${kind}`)}
            onPress={() => onAdd({ kind })}
          />
        ))}
      </Inline>
      {hasLines && (
        <Inline>
          <Button
            grow
            kind="plain"
            size="small"
            icon="sale-outline"
            label={t("discount.add")}
            onPress={() => onAdd({ kind: "discount" })}
          />
          <Slot name="jobChargeControls" job={job} />
        </Inline>
      )}
    </>
  );
}

export default function JobLines({ file }) {
  const { job, lines, payments } = file;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerReissue = useOfferReissue(job);
  const prices = useRecords(selectPricesByUse, job.businessId, job.currency);
  const [isPicking, setIsPicking] = useState(false);
  const isEditable = isOpen(job);
  const isInvoiced = job.status === "invoiced";
  const hasDeposits = !isInvoiced && payments.length > 0;
  if (!isEditable && !lines.length && !hasDeposits) return null;

  const totals = totalsOf({ ...job, lines });
  const paidAmount = isEditable ? sumPayments(payments) : null;
  const editLine = ({ id }) => navigation.navigate("JobLineEditor", { id });
  const addLine = (params) => navigation.navigate("JobLineEditor", { ...params, jobId: job.id });
  const pickPrice = {
    label: t("priceList.title"),
    icon: "tag-multiple-outline",
    onPress: () => setIsPicking(true),
  };
  return (
    <Section title={t("line.many")} action={isEditable && prices.length > 0 && pickPrice}>
      {lines.length > 0 && (
        <Charges
          terms={{ ...job, lines, totals, paidAmount }}
          onPressLine={isEditable ? editLine : isInvoiced && offerReissue}
        />
      )}
      {isEditable && totals.unusedDiscount && (
        <Notice tone="warning" message={t("discount.tooLarge")} />
      )}
      {hasDeposits && <Slot name="jobPayments" file={file} />}
      {isEditable && <AddButtons job={job} hasLines={lines.length > 0} onAdd={addLine} />}
      {isPicking && (
        <PricePicker
          prices={prices}
          onPick={(priceId) => addLine({ priceId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
