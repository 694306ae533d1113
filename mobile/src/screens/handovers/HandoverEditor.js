import { useNavigation } from "@react-navigation/native";
import { cleanInput } from "@tendbook/domain/commands/run.js";
import { EXTRAS } from "@tendbook/domain/features/handovers/extras.js";
import {
  canBeSold,
  loadOfferedRecords,
  previewOf,
} from "@tendbook/domain/features/handovers/handover.js";
import { listDisclosures } from "@tendbook/domain/features/sharing/listDisclosures.js";
import { getHandoverShare } from "@tendbook/domain/features/sharing/recipients.js";
import { filterRecords } from "@tendbook/domain/schema/selectRecords.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Headline, Notice, Row } from "../../components/Common";
import { Form, FormError, useRecordForm } from "../../components/Fields";
import { FormScreen, withRecord } from "../../components/Page";
import DisclosureSection from "../../components/Sharing/DisclosureSection";
import { useChoices } from "../../components/Sharing/useChoices";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useClient, useRecords } from "../../context/RecordsContext";
import { alphabetical, findItems } from "../../selectors/equipment";
import { selectHandover } from "../../selectors/handovers";
import HandoverChoices from "./HandoverChoices";
import HandoverPreview from "./HandoverPreview";

const NO_EXTRAS = Object.fromEntries(EXTRAS.map((extra) => [extra, false]));

const selectItems = (view, propertyId) => alphabetical(findItems(view, { propertyId }));

export function HandoverLink({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useRecords(selectHandover, property.id, "offered");
  const items = useRecords(selectItems, property.id);
  if (waiting || !items.length || !canBeSold(property)) return null;
  return (
    <Row
      icon="home-export-outline"
      title={t("handover.title")}
      subtitle={t("handover.summary")}
      onPress={() => navigation.navigate("HandoverEditor", { id: property.id })}
    />
  );
}

/** Two steps: the seller's choices, then what the buyer will get. */
function HandoverEditor({ row: property }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const items = useRecords(selectItems, property.id);
  const form = useRecordForm("handover", {
    buyerEmail: "",
    itemIds: items.map(({ id }) => id),
    documentIds: [],
    ...NO_EXTRAS,
  });
  const [{ offer, preview, disclosures }, setReview] = useState({});
  const choices = useChoices({ draft: form.draft });

  const review = () =>
    form.attempt(async (values) => {
      const extras = EXTRAS.filter((extra) => values[extra]);
      const made = cleanInput("offerHandover", { ...values, extras, propertyId: property.id });
      const records = await loadOfferedRecords(client.view, { ...made, scope: property.scope });
      setReview({
        offer: made,
        preview: previewOf(filterRecords(records, "handover", made)),
        disclosures: listDisclosures(records, getHandoverShare(made)),
      });
    });

  if (!offer) {
    const footer = (
      <>
        <FormError />
        <Button label={t("handover.preview")} onPress={review} />
      </>
    );
    return (
      <FormScreen key="choices" form={form} title={t("handover.title")} footer={footer}>
        <Form form={form} onSubmit={review}>
          <HandoverChoices property={property} items={items} />
        </Form>
      </FormScreen>
    );
  }

  return (
    <FormScreen
      key="preview"
      form={form}
      title={t("handover.preview")}
      draftTitle={t("handover.title")}
      saveLabel={t("handover.send")}
      extraButton={{ label: t("handover.change"), onPress: () => setReview({}) }}
      onSave={() =>
        client.online((api) =>
          api.post("/handovers", { ...offer, disclosures: choices.listDecisions(disclosures) }),
        )
      }
      onSaved={() => navigation.popTo("Property", { id: property.id })}
    >
      <Headline icon="home-export-outline" title={property.name} subtitle={property.address} />
      <OfflineNotice />
      <Notice
        tone="warning"
        title={t("handover.goesTo", { email: offer.buyerEmail })}
        message={t("handover.consequences")}
      />
      <DisclosureSection destination="handover" {...{ disclosures, choices }} />
      <HandoverPreview preview={preview} extras={offer.extras} />
    </FormScreen>
  );
}

export default withRecord("properties", HandoverEditor, { capability: "administer" });
