import { Linking } from "react-native";
import { useLook } from "../context/LookContext";
import { useSession } from "../context/SessionContext";

export const useOpenPrivacyPage = () => {
  const { apiUrl } = useSession();
  const { language } = useLook();
  return () => Linking.openURL(new URL(`/privacy?language=${language}`, apiUrl).href);
};
