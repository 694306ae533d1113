import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { useSession } from "../../context/SessionContext";
import { useFeedback } from "../../hooks/useFeedback";

/** Returns the function that erases a deleted account from this device, unsent work included. */
export const useEraseDevice = () => {
  const { t } = useTranslation();
  const client = useClient();
  const { end } = useSession();
  const { toast } = useFeedback();
  return async () => {
    await client.erase();
    await end();
    toast(t("deletion.done"));
  };
};
