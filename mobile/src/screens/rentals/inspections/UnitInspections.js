import { useNavigation } from "@react-navigation/native";
import { INSPECTION_KINDS } from "@tendbook/domain/features/rentals/entities/inspectionRules.js";
import {
  listCheckOutCandidates,
  listOngoingTenancies,
} from "@tendbook/domain/features/rentals/tenancies.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Button, Inline, Section } from "../../../components/Common";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { selectInspections, selectTenancies } from "../../../selectors/rentals";
import AssignCheckInNotice from "./AssignCheckInNotice";
import InspectionRow, { INSPECTION_ICONS } from "./InspectionRow";
import StartInspectionSheet, { findDraft } from "./StartInspectionSheet";

export default function UnitInspections({ unit: { id: unitId }, editable }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const date = useToday();
  const inspections = useRecords(selectInspections, unitId);
  const tenancies = useRecords(selectTenancies, unitId);
  const [askedKind, setAskedKind] = useState(null);
  if (!editable && !inspections.length) return null;

  const candidates = {
    check_in: listOngoingTenancies(tenancies),
    check_out: listCheckOutCandidates(tenancies, date),
  };
  const openInspection = async (kind, tenancy, input) => {
    const values = { ...input, kind, unitId, tenancyId: tenancy?.id, date, listsEquipment: true };
    const { id } = findDraft(tenancy, kind) ?? (await client.run("startInspection", values));
    navigation.navigate("Inspection", { id });
  };
  const beginInspection = (kind) => {
    const [first, second] = candidates[kind];
    const isSettled = kind === "check_out" && first?.checkIn && !first.endDate && !second;
    return isSettled ? openInspection(kind, first) : setAskedKind(kind);
  };

  return (
    <Section title={t("records.kinds.inspections")}>
      {editable && <AssignCheckInNotice tenancies={tenancies} />}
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
              onPress={() => beginInspection(kind)}
            />
          ))}
        </Inline>
      )}
      {askedKind && (
        <StartInspectionSheet
          unitId={unitId}
          kind={askedKind}
          candidates={candidates[askedKind]}
          lastRooms={inspections[0]?.rooms ?? []}
          onStart={(tenancy, input) => openInspection(askedKind, tenancy, input)}
          onClose={() => setAskedKind(null)}
        />
      )}
    </Section>
  );
}
