import { useTranslation } from "react-i18next";
import { useClient } from "../context/RecordsContext";
import { useSession } from "../context/SessionContext";
import { useFeedback } from "./useFeedback";

export const useSignOut = () => {
  const { t } = useTranslation();
  const client = useClient();
  const { end } = useSession();
  const { confirm } = useFeedback();

  const signOut = async () => {
    await client.forget();
    await end();
  };
  const askThenSignOut = async () => {
    const count = client.status.get().outbox.length;
    const message = count ? t("signOut.unsent", { count }) : t("signOut.message");
    if (await confirm({ title: t("signOut.question"), message, action: t("signOut.action") }))
      await signOut();
  };
  return { signOut, askThenSignOut };
};
