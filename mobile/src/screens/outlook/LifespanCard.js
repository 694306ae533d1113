import { lifespanOf } from "@tendbook/domain/rules/lifespan.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Text } from "../../components/Common";
import { useCanManage } from "../../hooks/useCanManage";
import { useToday } from "../../hooks/useToday";
import LifespanBar from "./LifespanBar";

export default function LifespanCard({ item }) {
  const { t } = useTranslation();
  const lifespan = lifespanOf(item, useToday());
  if (!useCanManage(item) || !lifespan) return null;
  return (
    <Card accessible style={styles.card}>
      <Text variant="small" tone="muted">
        {t("lifespan.ofItem")}
      </Text>
      <LifespanBar lifespan={lifespan} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
