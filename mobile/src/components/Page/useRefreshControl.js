import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { useLook } from "../../context/LookContext";
import { useClient } from "../../context/RecordsContext";
import { useAction } from "../../hooks/useAction";
import { useFeedback } from "../../hooks/useFeedback";

/** Returns a list's `refreshControl`, which syncs and says so if that fails. */
export const useRefreshControl = () => {
  const { t } = useTranslation();
  const { colors } = useLook();
  const client = useClient();
  const { toast } = useFeedback();
  const { run, busy } = useAction(async () => {
    await client.sync();
    const { connection } = client.status.get();
    if (connection === "online") return;
    toast(t(connection === "offline" ? "sync.state.offline" : "sync.state.failed"));
  });
  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={run}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
};
