import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Sheet } from "../../../components/Common";
import Charges, { Total } from "./Charges";

/** A report's total, with a button that opens its lines: a phone shows few of them above the pad. */
export default function SigningTotal({ content }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.total}>
        <Total amount={content.totals.total} currency={content.currency} />
      </View>
      <Button
        kind="tonal"
        size="small"
        label={t("jobSignature.details")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("line.many")} onClose={() => setIsOpen(false)}>
          <Charges terms={content} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 12 },
  total: { flexGrow: 1, minWidth: 200 },
});
