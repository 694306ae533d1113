import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldPair, TextField } from "../../../components/Fields";

/** `renderWarning(fieldName)` returns what to show under that field. */
export default function ContactFields({ emailHint, renderWarning }) {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <View style={styles.field}>
        <TextField name="phone" kind="phone" label={t("customer.phone")} />
        {renderWarning?.("phone")}
      </View>
      <View style={styles.field}>
        <TextField name="email" kind="email" label={t("common.email")} hint={emailHint} />
        {renderWarning?.("email")}
      </View>
    </FieldPair>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
