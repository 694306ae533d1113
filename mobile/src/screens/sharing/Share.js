import { EXPIRY_DAYS } from "@tendbook/domain/features/sharing/links.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, Inline, Text } from "../../components/Common";
import { Field } from "../../components/Fields";
import { useClient } from "../../context/RecordsContext";
import { canShareLinks, shareLink } from "../../device/sharing";
import ItemChooser from "./ItemChooser";
import LinkReady from "./LinkReady";
import Preview from "./Preview";
import { useItemChoice } from "./useItemChoice";

export default function Share({ route }) {
  const { t } = useTranslation();
  const client = useClient();
  const choice = useItemChoice(route.params);
  const [expiresInDays, setExpiresInDays] = useState(EXPIRY_DAYS[0]);
  const [previewing, setPreviewing] = useState(false);
  const [link, setLink] = useState(null);
  if (link) return <LinkReady link={link} />;

  const create = async () => {
    const input = { ...choice.getInput(), expiresInDays };
    const made = await client.online((api) => api.post("/share-links", input));
    choice.choices.removeDraft();
    setLink(made);
    if (canShareLinks) await shareLink(made.url);
  };
  const expiries = [
    ...EXPIRY_DAYS.map((count) => ({ value: count, label: t("share.days", { count }) })),
    { value: null, label: t("share.noExpiry") },
  ];
  const disabled = !choice.isReady;
  const footer = (
    <Inline>
      <Button
        grow
        kind="tonal"
        label={t("share.preview")}
        disabled={disabled}
        onPress={() => setPreviewing(true)}
      />
      <Button
        grow
        icon="link-variant"
        label={t("share.create")}
        disabled={disabled}
        onPress={create}
      />
    </Inline>
  );

  return (
    <>
      <ItemChooser title={t("share.title")} choice={choice} footer={footer}>
        <Text tone="muted">{t("share.help")}</Text>
        <Field label={t("share.expiry")}>
          <Chips
            label={t("share.expiry")}
            options={expiries}
            value={expiresInDays}
            onChange={setExpiresInDays}
          />
        </Field>
      </ItemChooser>
      {previewing && <Preview choice={choice} onClose={() => setPreviewing(false)} />}
    </>
  );
}
