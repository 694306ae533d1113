import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/Fields";

/** Returns the operations that give `home` this `address`, by which its landlord knows it. */
export const listAddressEdits = (home, address) => {
  if (!address.trim()) throw invalidField("address", "required");
  const edit = {
    name: "editProperty",
    input: { id: home.id, address },
    seen: { address: home.address },
  };
  return address === home.address ? [] : [edit];
};

export function AddressField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="address"
      autoComplete="street-address"
      label={t("renter.address")}
      hint={t("renter.addressHint")}
    />
  );
}
