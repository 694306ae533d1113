import { parseShareUrl } from "@tendbook/domain/features/sharing/shareUrl.js";
import { useEffect } from "react";
import { Linking } from "react-native";
import { useIncomingLink } from "../../context/IncomingLinkContext";

/** A link or sticker needs no account, so a signed-out app hands it to the browser. */
export const useOpenSharePage = () => {
  const { url, clearUrl } = useIncomingLink();
  useEffect(() => {
    const shareUrl = parseShareUrl(url);
    if (!shareUrl) return;
    clearUrl();
    Linking.openURL(shareUrl.pageUrl);
  }, [url, clearUrl]);
};
