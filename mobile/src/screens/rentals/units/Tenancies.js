import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Button, Card, Inline, Notice, Row, Section, SyncMark } from "../../../components/Common";
import MemberRow from "../../../components/Members/MemberRow";
import { useRecords } from "../../../context/RecordsContext";
import { dotted, useFormat } from "../../../hooks/useFormat";
import {
  isCheckedOut,
  latestFirst,
  nameOfPerson,
  selectOccupancy,
} from "../../../selectors/rentals";
import InviteTenantSheet from "./InviteTenantSheet";
import { EndTenancySheet, TenancyDatesSheet } from "./TenancySheets";

/** Once the check-out is signed, ending the tenancy is all that is left to do. */
function TenancyButtons({ tenancy, onInvite, onEnd }) {
  const { t } = useTranslation();
  const checkedOut = useRecords(isCheckedOut, tenancy.id);
  return (
    <Inline>
      {!checkedOut && (
        <Button
          grow
          kind="tonal"
          size="small"
          icon="account-plus-outline"
          label={t("tenancy.addPerson")}
          onPress={onInvite}
        />
      )}
      <Button
        grow
        kind={checkedOut ? "filled" : "tonal"}
        size="small"
        icon="exit-run"
        label={t("tenancy.end")}
        onPress={onEnd}
      />
    </Inline>
  );
}

export function CurrentTenancy({ unit, editable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tenancy, people } = useRecords(selectOccupancy, unit.id);
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const invite = () => setSheet("invite");

  return (
    <Section title={t("tenancy.one")}>
      {tenancy ? (
        <Card rows>
          {people.map((person) => (
            <MemberRow key={person.id} row={person} />
          ))}
          <Row
            icon="calendar-outline"
            title={format.date(tenancy.startDate)}
            subtitle={t("tenancy.startDate")}
            onPress={editable ? () => setSheet("dates") : undefined}
          />
        </Card>
      ) : (
        <Notice
          icon="door-open"
          title={t("unit.vacant")}
          message={t("tenancy.vacantHelp")}
          actions={[{ label: t("tenancy.invite"), icon: "account-plus-outline", onPress: invite }]}
        />
      )}
      {editable && tenancy && (
        <TenancyButtons tenancy={tenancy} onInvite={invite} onEnd={() => setSheet("end")} />
      )}
      {sheet === "invite" && <InviteTenantSheet unitId={unit.id} onClose={onClose} />}
      {sheet === "dates" && tenancy && <TenancyDatesSheet tenancy={tenancy} onClose={onClose} />}
      {sheet === "end" && tenancy && <EndTenancySheet tenancy={tenancy} onClose={onClose} />}
    </Section>
  );
}

/** Ended tenancies with their `names`. One whose invitations were never accepted is left out. */
const selectPast = (view, unitId) =>
  latestFirst(view.find("tenancies", { unitId, endDate: { not: null } }))
    .map((tenancy) => {
      const tenants = view.find("memberships", { tenancyId: tenancy.id, userId: { not: null } });
      return { ...tenancy, names: dotted(...tenants.map(nameOfPerson)) };
    })
    .filter(({ names }) => names);

function PastRow({ row: tenancy, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = { from: format.date(tenancy.startDate), to: format.date(tenancy.endDate) };
  return (
    <Row
      icon="history"
      tone="neutral"
      title={tenancy.names}
      subtitle={t("tenancy.span", dates)}
      onPress={onEdit && (() => onEdit(tenancy))}
    >
      <SyncMark id={tenancy.id} />
    </Row>
  );
}

export function PastTenancies({ unit, editable }) {
  const { t } = useTranslation();
  const past = useRecords(selectPast, unit.id);
  const [edited, setEdited] = useState(null);
  if (!past.length) return null;
  return (
    <Section title={t("tenancy.past")}>
      <RowCard rows={past} Row={PastRow} onEdit={editable ? setEdited : undefined} />
      {edited && <TenancyDatesSheet tenancy={edited} onClose={() => setEdited(null)} />}
    </Section>
  );
}
