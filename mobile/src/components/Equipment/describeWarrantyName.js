export const describeWarrantyName = (t, warranty) =>
  warranty?.provider ? t("warranty.named", { provider: warranty.provider }) : t("warranty.one");
