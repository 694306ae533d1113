import { isCheckedOut, isUsed } from "@tendbook/domain/features/rentals/tenancies.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import {
  Button,
  Card,
  Inline,
  Notice,
  Pill,
  Row,
  Section,
  SyncMark,
} from "../../../components/Common";
import MemberRow from "../../../components/Members/MemberRow";
import { useRecords } from "../../../context/RecordsContext";
import { useFormat } from "../../../hooks/useFormat";
import { describeTenancy, selectOpenTenancies, selectTenancies } from "../../../selectors/rentals";
import { StagePill } from "../inspections/InspectionRow";
import { describeStay } from "./describeStay";
import InviteTenantSheet from "./InviteTenantSheet";
import { EditTenancySheet, EndTenancySheet } from "./TenancySheets";

function TenancyRow({ row: tenancy, editable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const { id, name, endDate, people } = tenancy;
  const stay = describeStay(t, format, tenancy);
  // Its people have rows of their own below.
  const isNamedByPeople = !name && people.length > 0;
  return (
    <>
      <Row
        icon={endDate ? "history" : "key-outline"}
        tone={endDate ? "neutral" : "brand"}
        title={isNamedByPeople ? stay : describeTenancy(tenancy)}
        subtitle={isNamedByPeople ? undefined : stay}
        onPress={editable ? () => setIsEditing(true) : undefined}
      >
        {!endDate && !people.length && (
          <Pill tone="neutral" icon="email-off-outline" label={t("tenancy.notInvited")} />
        )}
        {!endDate && isCheckedOut(tenancy) && (
          <Pill tone="warning" icon="home-export-outline" label={t("tenancy.checkedOut")} />
        )}
        {tenancy.checkOut?.unsignedParty && <StagePill inspection={tenancy.checkOut} />}
        <SyncMark id={id} />
      </Row>
      {isEditing && <EditTenancySheet tenancy={tenancy} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Once the check-out is signed, ending the tenancy is all that is left to do. */
function TenancyButtons({ tenancy, onInvite }) {
  const { t } = useTranslation();
  const [isEnding, setIsEnding] = useState(false);
  return (
    <Inline>
      {!isCheckedOut(tenancy) && (
        <Button
          grow
          kind="tonal"
          size="small"
          icon="account-plus-outline"
          label={t(tenancy.people.length ? "tenancy.addPerson" : "tenancy.invite")}
          onPress={onInvite}
        />
      )}
      <Button
        grow
        kind={isCheckedOut(tenancy) ? "filled" : "tonal"}
        size="small"
        icon="exit-run"
        label={t("tenancy.end")}
        onPress={() => setIsEnding(true)}
      />
      {isEnding && <EndTenancySheet tenancy={tenancy} onClose={() => setIsEnding(false)} />}
    </Inline>
  );
}

function OpenTenancy({ tenancy, editable, onInvite }) {
  return (
    <>
      <Card rows>
        <TenancyRow row={tenancy} editable={editable} />
        {tenancy.people.map((person) => (
          <MemberRow key={person.id} row={person} />
        ))}
      </Card>
      {editable && <TenancyButtons tenancy={tenancy} onInvite={onInvite} />}
    </>
  );
}

export function OpenTenancies({ unit, editable }) {
  const { t } = useTranslation();
  const tenancies = useRecords(selectOpenTenancies, unit.id);
  const [invitation, setInvitation] = useState(null);
  if (!editable && !tenancies.length) return null;
  const invite = {
    label: t("tenancy.invite"),
    icon: "account-plus-outline",
    onPress: () => setInvitation({}),
  };

  return (
    <Section title={t(tenancies.length > 1 ? "tenancy.many" : "tenancy.one")}>
      {tenancies.map((tenancy) => (
        <OpenTenancy
          key={tenancy.id}
          tenancy={tenancy}
          editable={editable}
          onInvite={() => setInvitation({ tenancyId: tenancy.id })}
        />
      ))}
      {!tenancies.length && (
        <Notice
          icon="door-open"
          title={t("unit.vacant")}
          message={t("tenancy.vacantHelp")}
          actions={[invite]}
        />
      )}
      {invitation && (
        <InviteTenantSheet {...invitation} unitId={unit.id} onClose={() => setInvitation(null)} />
      )}
    </Section>
  );
}

const selectPastTenancies = (view, unitId) =>
  selectTenancies(view, unitId)
    .filter((tenancy) => tenancy.endDate && isUsed(tenancy))
    .reverse();

export function PastTenancies({ unit, editable }) {
  const { t } = useTranslation();
  const tenancies = useRecords(selectPastTenancies, unit.id);
  if (!tenancies.length) return null;
  return (
    <Section title={t("tenancy.past")}>
      <RowCard rows={tenancies} Row={TenancyRow} editable={editable} />
    </Section>
  );
}
