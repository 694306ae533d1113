import { codeAnswer, codeRequest } from "@tendbook/domain/features/accounts/signIn.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import LanguageChoice from "../../components/Accounts/LanguageChoice";
import { Banner, Button, Card, Inline, Lobby, Notice, Text } from "../../components/Common";
import { CodeField, Form, FormError, TextField, useRecordForm } from "../../components/Fields";
import { useLook } from "../../context/LookContext";
import { useReceivedFiles } from "../../context/ReceivedFilesContext";
import { useSession } from "../../context/SessionContext";
import { interceptBackButton } from "../../device/page";
import { deviceTimeZone } from "../../device/timeZone";
import { useFeedback } from "../../hooks/useFeedback";
import { isUserOfOtherServer } from "../../services/endedSessions";
import ChooseServer from "./ChooseServer";
import SignInLinks from "./SignInLinks";
import { useOpenSharePage } from "./useOpenSharePage";

function AddressStep({ email, onSubmit }) {
  const { t } = useTranslation();
  const form = useRecordForm("signInEmail", { email });
  const submit = () => form.attempt((values) => onSubmit(values.email));
  return (
    <Form form={form} onSubmit={submit}>
      <Text variant="title" aria-level={1}>
        {t("signIn.title")}
      </Text>
      <TextField
        name="email"
        kind="email"
        autoComplete="email"
        label={t("common.email")}
        hint={t("signIn.hint")}
      />
      <FormError />
      <Button label={t("signIn.sendCode")} onPress={submit} />
    </Form>
  );
}

function CodeStep({ email, onResend, onBack }) {
  const { t } = useTranslation();
  const { api, apiUrl, begin } = useSession();
  const { language } = useLook();
  const { confirm, toast } = useFeedback();
  const form = useRecordForm("signInCode", { code: "" });
  useEffect(() => interceptBackButton(onBack), [onBack]);

  const confirmServerMove = () =>
    confirm({
      title: t("server.movedQuestion", { host: new URL(apiUrl).host }),
      message: t("server.movedHelp"),
      action: t("server.movedAction"),
    });
  const submit = () =>
    form.attempt(async ({ code }) => {
      const answer = parse(codeAnswer, { email, code, language, timeZone: deviceTimeZone() });
      const session = await api.post("/auth/verify", answer);
      // Unsent work is stored by user id, so it would go to any server that returns the same id.
      if ((await isUserOfOtherServer(apiUrl, session.user.id)) && !(await confirmServerMove()))
        onBack();
      else await begin(session);
    });
  const resend = async () => {
    await onResend();
    toast(t("signIn.resent"));
  };

  return (
    <Form form={form} onSubmit={submit}>
      <Text variant="title" aria-level={1}>
        {t("signIn.checkMail")}
      </Text>
      <CodeField email={email} />
      <FormError />
      <Button label={t("signIn.title")} onPress={submit} />
      <Inline>
        <Button grow kind="plain" size="small" label={t("signIn.resend")} onPress={resend} />
        <Button grow kind="plain" size="small" label={t("signIn.otherAddress")} onPress={onBack} />
      </Inline>
    </Form>
  );
}

export default function SignIn() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { language } = useLook();
  const { toast } = useFeedback();
  const [{ email, sent }, setAddress] = useState({ email: "", sent: false });
  const [isChoosingServer, setIsChoosingServer] = useState(false);
  const hasReceivedFiles = useReceivedFiles().entries.some(({ key }) => key);
  useOpenSharePage();

  const sendCode = async (typed) => {
    const request = parse(codeRequest, { email: typed, language });
    await api.post("/auth/code", request).catch((error) => {
      // Anyone can use up an address's requests, and then its owner has a valid code already.
      if (error.code !== "code_already_sent" || sent) throw error;
      toast(t("errors.code_already_sent"));
    });
    setAddress({ email: request.email, sent: true });
  };

  if (isChoosingServer) return <ChooseServer onClose={() => setIsChoosingServer(false)} />;
  return (
    <Lobby>
      <Banner title={t("signIn.promise")} message={t("signIn.pitch")} />
      {hasReceivedFiles && <Notice icon="tray-arrow-down" message={t("papers.signInFirst")} />}
      <Card>
        {sent ? (
          <CodeStep
            email={email}
            onResend={() => sendCode(email)}
            onBack={() => setAddress({ email, sent: false })}
          />
        ) : (
          <AddressStep email={email} onSubmit={sendCode} />
        )}
      </Card>
      <LanguageChoice />
      <SignInLinks onChangeServer={() => setIsChoosingServer(true)} />
    </Lobby>
  );
}
