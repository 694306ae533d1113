import {
  checkNewAddress,
  emailChangeAnswer,
  emailChangeRequest,
} from "@tendbook/domain/features/accounts/signIn.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Points from "../../components/Cards/Points";
import { Button, Card, Inline, Text } from "../../components/Common";
import { Form, FormError, TextField, useRecordForm } from "../../components/Fields";
import { Screen } from "../../components/Page";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useClient, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";

const EFFECTS = { follows: "home-import-outline", firms: "briefcase-outline" };

function AddressStep({ email, onSubmit }) {
  const { t } = useTranslation();
  const { user } = useViewer();
  const form = useRecordForm("newEmail", { email });
  const submit = () => form.attempt((values) => onSubmit(values.email));
  return (
    <Form form={form} onSubmit={submit}>
      <Text tone="muted">{t("emailChange.current", { email: user.email })}</Text>
      <TextField
        name="email"
        kind="email"
        autoComplete="email"
        label={t("emailChange.newAddress")}
        hint={t("emailChange.hint")}
      />
      <FormError />
      <Button label={t("emailChange.sendCodes")} onPress={submit} />
    </Form>
  );
}

function CodesStep({ email, onResend, onBack, onChanged }) {
  const { t } = useTranslation();
  const client = useClient();
  const { user } = useViewer();
  const { toast } = useFeedback();
  const form = useRecordForm("emailCodes", { oldCode: "", newCode: "" });

  const submit = () =>
    form.attempt(async (codes) => {
      const answer = parse(emailChangeAnswer, { email, ...codes });
      await client.online((api) => api.post("/account/email", answer));
      toast(t("emailChange.done", { email }));
      onChanged();
    });
  const resend = async () => {
    await onResend();
    form.reset();
    toast(t("emailChange.resent"));
  };

  return (
    <Form form={form} onSubmit={submit}>
      <Text variant="strong">{t("emailChange.enterCodes")}</Text>
      <TextField
        name="oldCode"
        kind="integer"
        autoFocus
        label={t("emailChange.codeFor", { email: user.email })}
      />
      <TextField name="newCode" kind="integer" label={t("emailChange.codeFor", { email })} />
      <FormError />
      <Button label={t("emailChange.confirm")} onPress={submit} />
      <Inline>
        <Button grow kind="plain" size="small" label={t("emailChange.resend")} onPress={resend} />
        <Button
          grow
          kind="plain"
          size="small"
          label={t("emailChange.otherAddress")}
          onPress={onBack}
        />
      </Inline>
    </Form>
  );
}

export default function ChangeEmail({ navigation }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const { user } = useViewer();
  const [{ email, isSent }, setRequest] = useState({ email: "", isSent: false });

  const sendCodes = async (typedEmail) => {
    const request = parse(emailChangeRequest, { email: typedEmail });
    checkNewAddress(user, request.email);
    await api.post("/account/email/codes", request);
    setRequest({ ...request, isSent: true });
  };

  return (
    <Screen title={t("emailChange.title")}>
      <OfflineNotice />
      <Card>
        {isSent ? (
          <CodesStep
            email={email}
            onResend={() => sendCodes(email)}
            onBack={() => setRequest({ email, isSent: false })}
            onChanged={navigation.goBack}
          />
        ) : (
          <AddressStep email={email} onSubmit={sendCodes} />
        )}
      </Card>
      <Points topic="emailChange.effects" icons={EFFECTS} />
    </Screen>
  );
}
