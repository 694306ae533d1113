import {
  listRoomNames,
  listTenantPhotoKeys,
  READINGS,
  roomNamed,
} from "@tendbook/domain/features/rentals/inspections.js";
import { Card, Facts, Notice, Section } from "../../../components/Common";
import { useFormat } from "../../../hooks/useFormat";
import RoomState, { Columns } from "./RoomState";
import { useInspectionWording } from "./useInspectionWording";

/** What was saved on other devices while both parties signed. */
export default function UnsignedChanges({ inspection }) {
  const { unsignedChanges: changes } = inspection;
  const t = useInspectionWording(inspection);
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
      {listRoomNames(changes).map((name) => (
        <Card key={name}>
          <Columns>
            <RoomState
              heading={name}
              state={roomNamed(changes, name) ?? roomNamed(inspection, name)}
              tenantPhotoKeys={listTenantPhotoKeys(changes, name)}
            />
          </Columns>
        </Card>
      ))}
    </Section>
  );
}
