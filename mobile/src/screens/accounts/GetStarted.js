import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, Lobby, Notice, Text } from "../../components/Common";
import {
  ChoiceField,
  Form,
  FormError,
  getLocalCountry,
  localCurrency,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { TENURES } from "../../components/Properties/tenures";
import { useClient, useRecords } from "../../context/RecordsContext";
import { selectOffers } from "../../selectors/handovers";
import { selectInvitations } from "../../selectors/members";
import { selectWaitingReports } from "../../selectors/reports";

const ROLE_ICONS = {
  invited: "email-open-outline",
  own: "home-outline",
  rent: "key-outline",
  landlord: "office-building-outline",
  business: "briefcase-outline",
};

const selectIsAwaited = (view, user) =>
  selectInvitations(view, user).length + selectOffers(view, user).length > 0;

const firstWorkspace = ({ role, name }) => ({
  name: role === "business" ? "addBusiness" : "addProperty",
  input: {
    name,
    currency: localCurrency(),
    ...(role === "business" ? { country: getLocalCountry() } : TENURES[role]),
  },
});

function WaitingReportNotice() {
  const { t } = useTranslation();
  const reports = useRecords(selectWaitingReports);
  if (!reports.length) return null;
  return (
    <Notice
      icon="file-document-plus-outline"
      title={t("delivery.waiting", { count: reports.length })}
      message={t("start.reportWaiting", { firm: reports[0].sheet.firm.name })}
    />
  );
}

export default function GetStarted({ onPostpone }) {
  const { t } = useTranslation();
  const client = useClient();
  const invited = useRecords(selectIsAwaited, client.user);
  const form = useRecordForm("getStarted", {
    displayName: "",
    role: invited ? "invited" : "own",
    name: "",
  });
  const role = useWatch({ control: form.control, name: "role" });
  const roles = Object.entries(ROLE_ICONS)
    .filter(([value]) => invited || value !== "invited")
    .map(([value, icon]) => ({ value, icon, label: t(`start.roles.${value}`) }));
  const fallbackName = ["own", "rent"].includes(role) ? t("start.myHome") : "";

  const save = () =>
    form.attempt(({ displayName, name }) => {
      const workspace =
        role === "invited" ? [] : [firstWorkspace({ role, name: name.trim() || fallbackName })];
      return client.runAll([{ name: "editProfile", input: { displayName } }, ...workspace]);
    });
  const postpone = () =>
    form.attempt(({ displayName }) =>
      displayName.trim() ? client.run("editProfile", { displayName }) : onPostpone(),
    );

  return (
    <Lobby>
      <Text variant="display" aria-level={1}>
        {t("start.title")}
      </Text>
      <WaitingReportNotice />
      <Card>
        <Form form={form} onSubmit={save}>
          <TextField name="displayName" autoComplete="name" label={t("settings.name")} />
          <ChoiceField
            name="role"
            label={t("start.role")}
            hint={t("start.roleHint", { context: role })}
            options={roles}
          />
          {role !== "invited" && (
            <TextField name="name" label={t(`start.names.${role}`)} placeholder={fallbackName} />
          )}
          <FormError />
          <Button label={t("common.save")} onPress={save} />
          <Button kind="plain" label={t("start.notNow")} onPress={postpone} />
        </Form>
      </Card>
    </Lobby>
  );
}
