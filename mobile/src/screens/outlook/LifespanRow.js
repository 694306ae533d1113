import { lifespanOf } from "@tendbook/domain/features/outlook/lifespan.js";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";
import { useToday } from "../../hooks/useToday";
import LifespanBar from "./LifespanBar";

export default function LifespanRow({ item }) {
  const { t } = useTranslation();
  const lifespan = lifespanOf(item, useToday());
  if (!lifespan) return null;
  return (
    <Row accessible title={t("lifespan.ofItem")}>
      <LifespanBar lifespan={lifespan} />
    </Row>
  );
}
