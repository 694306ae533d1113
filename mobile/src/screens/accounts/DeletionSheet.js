import { codeAnswer } from "@tendbook/domain/features/accounts/signIn.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Common";
import { CodeField, FormSheet, useRecordForm } from "../../components/Fields";
import { useClient, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useEraseDevice } from "./useEraseDevice";

/** Takes the mailed code, deletes the account and wipes this device. */
export default function DeletionSheet({ onResend, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { user } = useViewer();
  const eraseDevice = useEraseDevice();
  const { toast } = useFeedback();
  const form = useRecordForm("deletion", { code: "" });
  const replyWasLost = useRef(false);

  // If an earlier try did go through, the session has gone with the account.
  const unlessAlreadyDone = (error) => {
    if (error.code === "signed_out" && replyWasLost.current) return;
    replyWasLost.current ||= error.code === "offline";
    throw error;
  };
  const remove = async (typed) => {
    const answer = parse(codeAnswer.pick({ code: true }), typed);
    await client.api
      .sendSlow({ method: "delete", url: "/account", data: answer })
      .catch(unlessAlreadyDone);
    await eraseDevice();
  };
  const resend = async () => {
    await onResend();
    toast(t("signIn.resent"));
  };

  return (
    <FormSheet
      danger
      form={form}
      title={t("deletion.question")}
      saveLabel={t("deletion.confirm")}
      onSave={remove}
      onClose={onClose}
    >
      <CodeField email={user.email} />
      <Button kind="plain" size="small" label={t("signIn.resend")} onPress={resend} />
    </FormSheet>
  );
}
