import { useNavigation } from "@react-navigation/native";
import { cleanInput } from "@tendbook/domain/commands/run.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Text } from "../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../components/Fields";
import { useClient } from "../../context/RecordsContext";

function ClosingSheet({ business: { id, name }, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("closeBusiness", { name: "" });
  const close = (typed) => {
    const input = cleanInput("closeBusiness", { id, ...typed });
    return client.online((api) =>
      api.sendSlow({ method: "post", url: `/businesses/${id}/close`, data: input }),
    );
  };
  return (
    <FormSheet
      danger
      form={form}
      title={t("closing.question", { name })}
      saveLabel={t("closing.confirm")}
      onSave={close}
      onClose={onClose}
    >
      <Text tone="muted">{t("closing.help")}</Text>
      <TextField name="name" label={t("closing.typeName")} autoCorrect={false} />
    </FormSheet>
  );
}

/** A business that nobody else could run, and the two ways out. */
export default function LastAdminNotice({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [closing, setClosing] = useState(false);
  const openTeam = () => navigation.navigate("People", { id: business.id });
  return (
    <>
      <Notice
        tone="warning"
        title={t("closing.lastAdmin", { name: business.name })}
        message={t("closing.lastAdminHelp")}
        actions={[
          { label: t("closing.handOver"), onPress: openTeam },
          { label: t("closing.action"), kind: "plain", onPress: () => setClosing(true) },
        ]}
      />
      {closing && <ClosingSheet business={business} onClose={() => setClosing(false)} />}
    </>
  );
}
