import { EXTRAS } from "@tendbook/domain/features/handovers/extras.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Card, CheckRow, Notice, Section, Text } from "../../components/Common";
import { SwitchField, TextField, useField } from "../../components/Fields";
import { joinDetails } from "../../hooks/useFormat";
import DocumentChoices from "./DocumentChoices";

function ItemChoice({ row: item, chosen, onChange }) {
  const { t } = useTranslation();
  const others = chosen.filter((id) => id !== item.id);
  return (
    <CheckRow
      title={item.name}
      subtitle={joinDetails(item.brand, item.room, item.retiredDate && t("item.retired"))}
      checked={others.length < chosen.length}
      onChange={(stays) => onChange(stays ? [...others, item.id] : others)}
    />
  );
}

function ItemChoices({ items }) {
  const { t } = useTranslation();
  const { value: chosen, error, change } = useField("itemIds");
  const action = chosen.length
    ? { label: t("common.clear"), onPress: () => change([]) }
    : { label: t("common.all"), onPress: () => change(items.map(({ id }) => id)) };
  return (
    <Section title={t("handover.stays")} action={action}>
      <Text variant="small" tone="muted">
        {t("handover.staysHelp")}
      </Text>
      {error ? <Notice tone="danger" message={error} /> : null}
      <RowCard rows={items} Row={ItemChoice} chosen={chosen} onChange={change} />
    </Section>
  );
}

export default function HandoverChoices({ property, items }) {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="muted">{t("handover.help", { name: property.name })}</Text>
      <Card>
        <TextField name="buyerEmail" kind="email" label={t("handover.buyerEmail")} />
      </Card>
      <ItemChoices items={items} />
      <DocumentChoices property={property} />
      <Section title={t("handover.alsoGive")}>
        <Card>
          {EXTRAS.map((extra) => (
            <SwitchField
              key={extra}
              name={extra}
              label={t(`handover.extras.${extra}.label`)}
              hint={t(`handover.extras.${extra}.hint`)}
            />
          ))}
        </Card>
      </Section>
      <Notice icon="lock-outline" message={t("handover.never")} />
    </>
  );
}
