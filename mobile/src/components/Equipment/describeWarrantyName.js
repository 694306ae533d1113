export const describeWarrantyName = (t, warranty) => {
  const { provider, coversWork } = warranty ?? {};
  if (coversWork) return provider ? t("warranty.onWork", { provider }) : t("jobWarranty.work");
  return provider ? t("warranty.named", { provider }) : t("warranty.one");
};

/** For a list of warranties, where one on the equipment itself needs only its provider. */
export const describeListedWarranty = (t, warranty) =>
  warranty.provider && !warranty.coversWork ? warranty.provider : describeWarrantyName(t, warranty);
