import { READINGS } from "@tendbook/domain/features/rentals/inspections.js";
import { useTranslation } from "react-i18next";
import { Card, Facts, Notice, Section } from "../../../components/Common";
import { useFormat } from "../../../hooks/useFormat";
import RoomState, { Columns } from "./RoomState";

/** What was saved on other devices while both parties signed. */
export default function UnsignedChanges({ changes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    { label: t("inspection.comments"), value: changes.tenantComments },
    { label: t("inspection.date"), value: changes.date && format.date(changes.date) },
    ...READINGS.map((field) => ({
      label: t(`inspection.readings.${field}`),
      value: changes[field],
    })),
  ];
  return (
    <Section title={t("inspection.unsignedChanges.title")}>
      <Notice tone="warning" message={t("inspection.unsignedChanges.help")} />
      <Facts facts={facts} />
      {changes.rooms.map((state) => (
        <Card key={state.room}>
          <Columns>
            <RoomState heading={state.room} state={state} />
          </Columns>
        </Card>
      ))}
    </Section>
  );
}
