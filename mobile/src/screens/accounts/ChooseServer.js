import { parseServerAddress } from "@tendbook/domain/features/phones/serverUrl.js";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import LanguageChoice from "../../components/Accounts/LanguageChoice";
import { Banner, Button, Card, Lobby, Text } from "../../components/Common";
import { Form, FormError, TextField, useRecordForm } from "../../components/Fields";
import { useServer } from "../../context/ServerContext";
import { interceptBackButton } from "../../device/page";

/** The step before sign-in. It has no `onClose` while the device has no server. */
export default function ChooseServer({ onClose }) {
  const { t } = useTranslation();
  const { apiUrl, chooseServer } = useServer();
  const form = useRecordForm("chooseServer", { address: apiUrl ?? "" });
  useEffect(() => onClose && interceptBackButton(onClose), [onClose]);

  const submit = () =>
    form.attempt(async ({ address }) => {
      await chooseServer(parseServerAddress(address));
      onClose?.();
    });

  return (
    <Lobby>
      <Banner title={t("signIn.promise")} message={t("signIn.pitch")} />
      <Card>
        <Form form={form} onSubmit={submit}>
          <Text variant="title" aria-level={1}>
            {t("server.title")}
          </Text>
          <TextField
            name="address"
            kind="url"
            label={t("server.address")}
            hint={t("server.hint")}
            placeholder="tendbook.example.com"
          />
          <FormError />
          <Button label={t("server.connect")} onPress={submit} />
          {onClose && <Button kind="plain" label={t("common.cancel")} onPress={onClose} />}
        </Form>
      </Card>
      <LanguageChoice />
    </Lobby>
  );
}
