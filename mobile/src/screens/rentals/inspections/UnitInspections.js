import { useNavigation } from "@react-navigation/native";
import { ROOM_TEMPLATES } from "@tendbook/domain/features/equipment/catalog/rooms.js";
import { INSPECTION_KINDS } from "@tendbook/domain/features/rentals/entities/inspections.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Button, Inline, PickerSheet, Section } from "../../../components/Common";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { dotted } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { selectInspections, selectOccupancy } from "../../../selectors/rentals";
import AssignCheckInNotice from "./AssignCheckInNotice";
import InspectionRow, { INSPECTION_ICONS } from "./InspectionRow";

/** The layouts to start from, each with its rooms' `names`: last time's first, then the templates. */
const layoutsFor = (t, [last]) => {
  const templates = Object.entries(ROOM_TEMPLATES).map(([value, rooms]) => ({
    value,
    names: rooms.map(([key, number]) => [t(`rooms.${key}`), number].filter(Boolean).join(" ")),
  }));
  const again = last?.rooms.length
    ? [{ value: "last", names: last.rooms.map(({ room }) => room) }]
    : [];
  return [...again, ...templates].map((layout) => ({
    ...layout,
    label: t(`inspection.layouts.${layout.value}`),
    detail: dotted(...layout.names),
  }));
};

/** A vacant unit's check-out is for the tenancy that was last checked in, unless it has had one. */
const tenancyIdFor = (kind, open, [last]) =>
  open?.id ?? (kind === "check_out" && last?.kind === "check_in" ? last.tenancyId : null);

export default function UnitInspections({ unit: { id: unitId }, editable }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const date = useToday();
  const inspections = useRecords(selectInspections, unitId);
  const { tenancy } = useRecords(selectOccupancy, unitId);
  const [wantsRooms, setWantsRooms] = useState(null);
  if (!editable && !inspections.length) return null;

  const layouts = layoutsFor(t, inspections);
  const show = ({ id }) => navigation.navigate("Inspection", { id });
  const start = async (input) =>
    show(await client.run("startInspection", { ...input, unitId, date }));
  const startWith = (layout) => {
    const { names } = layouts.find(({ value }) => value === layout);
    return start({ ...wantsRooms, rooms: names.map((room) => ({ room })) });
  };
  const begin = (kind) => {
    const tenancyId = tenancyIdFor(kind, tenancy, inspections);
    const ofKind = (wanted) =>
      inspections.filter((one) => one.tenancyId === tenancyId && one.kind === wanted);
    const underWay = ofKind(kind).find(({ lockedAt }) => !lockedAt);
    if (underWay) return show(underWay);
    const followsCheckIn = kind === "check_out" && ofKind("check_in").length > 0;
    return (followsCheckIn ? start : setWantsRooms)({ kind, tenancyId });
  };

  return (
    <Section title={t("records.kinds.inspections")}>
      {editable && tenancy && <AssignCheckInNotice tenancy={tenancy} inspections={inspections} />}
      <RowCard rows={inspections} Row={InspectionRow} alone />
      {editable && (
        <Inline>
          {INSPECTION_KINDS.map((kind) => (
            <Button
              key={kind}
              grow
              kind="tonal"
              size="small"
              icon={INSPECTION_ICONS[kind]}
              label={t(`inspection.start.${kind}`)}
              onPress={() => begin(kind)}
            />
          ))}
        </Inline>
      )}
      {wantsRooms && (
        <PickerSheet
          title={t("inspection.whichRooms")}
          options={layouts}
          onPick={startWith}
          onClose={() => setWantsRooms(null)}
        />
      )}
    </Section>
  );
}
