import { groupBy } from "@tendbook/domain/utils/lists.js";
import { asciiDigits } from "@tendbook/domain/utils/numbers.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { useClient } from "../../../context/RecordsContext";

/** Only a number's end is compared, so that it matches with or without its country code. */
const COMPARED_DIGITS = 9;

const NORMALIZERS = {
  email: (email) => email.trim().toLowerCase(),
  phone: (phone) => asciiDigits(phone).replace(/\D/g, "").slice(-COMPARED_DIGITS),
};

/** Warns if a customer in `scope`, other than `customerId`, has the form's value of `field`. */
export default function DuplicateWarning({ field, scope, customerId }) {
  const { t } = useTranslation();
  const { view } = useClient();
  const normalize = NORMALIZERS[field];
  // Indexed once: a keystroke scans nothing, and a customer just saved does not match itself.
  const [index] = useState(() =>
    groupBy(view.find("customers", { scope }), (customer) => normalize(customer[field] ?? "")),
  );
  const value = normalize(useWatch({ name: field }));
  const duplicate = value && index.get(value)?.find(({ id }) => id !== customerId);
  if (!duplicate) return null;
  return <Notice tone="warning" message={t(`customer.same.${field}`, { name: duplicate.name })} />;
}
