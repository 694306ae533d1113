import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useLook } from "../../context/LookContext";

export default function Loading() {
  const { t } = useTranslation();
  const { colors } = useLook();
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <ActivityIndicator size="large" aria-label={t("common.loading")} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: "center", padding: 32 } });
