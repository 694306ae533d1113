import { findLinkedItems, parseShareUrl } from "@tendbook/domain/features/sharing/shareUrl.js";
import { useEffect } from "react";
import { Linking } from "react-native";
import { useIncomingLink } from "../../context/IncomingLinkContext";
import { useClient, useSyncStatus } from "../../context/RecordsContext";

/** Opens the user's own link or sticker at its items, and anyone else's in the browser. */
export default function ShareUrlOpener({ navigation }) {
  const { view } = useClient();
  const { url, clearUrl } = useIncomingLink();
  const isConnecting = useSyncStatus(({ connection }) => connection === "connecting");

  useEffect(() => {
    const { tokenHash, pageUrl } = parseShareUrl(url) ?? {};
    const isKnown = tokenHash && findLinkedItems(view, tokenHash).length > 0;
    // The link may arrive with the first sync.
    if (tokenHash && !isKnown && isConnecting) return;
    // The navigator has handled any other URL.
    clearUrl();
    if (isKnown) navigation.navigate("LinkedItems", { tokenHash });
    else if (pageUrl) Linking.openURL(pageUrl);
  }, [url, clearUrl, view, isConnecting, navigation]);

  return null;
}
