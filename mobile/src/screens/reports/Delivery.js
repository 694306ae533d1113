import { useNavigation } from "@react-navigation/native";
import { matchEquipment } from "@tendbook/domain/features/reports/placements.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Headline, Notice, Row } from "../../components/Common";
import { localCurrency, SelectField, TextField, useRecordForm } from "../../components/Fields";
import { FormScreen, Missing } from "../../components/Page";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { useOwnHomes } from "../../hooks/useOwnHomes";
import DeliveredPiece, { NEW_ITEM } from "./DeliveredPiece";
import VoidPill from "./VoidPill";

const selectItems = (view, propertyId) => view.find("items", { propertyId, deletedAt: null });

const selectMatches = (view, propertyId, { equipment }) => {
  const deliveries = view.find("deliveries", { propertyId });
  const serviceRecords = view.find("serviceRecords", {
    jobId: deliveries.map(({ jobId }) => jobId),
  });
  const items = selectItems(view, propertyId);
  return matchEquipment(equipment, { items, deliveries, serviceRecords });
};

const suggestChoices = (view, propertyId, sheet) => {
  const matches = selectMatches(view, propertyId, sheet);
  const suggestChoice = ({ itemId }) => [itemId, matches[itemId]?.itemId ?? NEW_ITEM];
  return Object.fromEntries(sheet.equipment.map(suggestChoice));
};

/** Someone with no home yet gets one in the same step. */
const toRequests = (id, { propertyId, name, choices }) => {
  const home = { id: propertyId || newId(), name, currency: localCurrency() };
  const chosen = Object.entries(choices).map(([key, value]) => [
    key,
    value === NEW_ITEM ? null : value,
  ]);
  const claim = { id, propertyId: home.id, choices: Object.fromEntries(chosen) };
  return [
    ...(propertyId ? [] : [{ name: "addProperty", input: home }]),
    { name: "claimDelivery", input: claim },
  ];
};

function Claim({ delivery }) {
  const { id, sheet, pdf } = delivery;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const format = useFormat();
  const confirmedRun = useConfirmedRun();
  const { workspace, switchTo } = useWorkspace();
  const homes = useOwnHomes();
  const findHome = (propertyId) => homes.find((home) => home.id === propertyId);
  const usualId = (findHome(delivery.propertyId) ?? findHome(workspace.id) ?? homes[0])?.id ?? "";
  const form = useRecordForm("delivery", {
    propertyId: usualId,
    name: t("start.myHome"),
    choices: suggestChoices(client.view, usualId, sheet),
  });
  const chosenHomeId = useWatch({ control: form.control, name: "propertyId" });
  const items = useRecords(selectItems, chosenHomeId);
  const matches = useRecords(selectMatches, chosenHomeId, sheet);
  // A report that waits again keeps the places of the entries that were not deleted.
  const isPlaced = ({ itemId }) =>
    chosenHomeId === delivery.propertyId && delivery.placements?.[itemId];

  const save = async (values) => {
    const { propertyId, placements } = (await client.runAll(toRequests(id, values))).at(-1);
    await switchTo(propertyId);
    return placements[sheet.equipment[0].itemId];
  };
  const dismissal = { title: t("delivery.dismissQuestion"), message: t("delivery.dismissHelp") };

  return (
    <FormScreen
      form={form}
      title={t("delivery.title")}
      saveLabel={t("delivery.add")}
      onSave={save}
      onSaved={(itemId) => navigation.replace("Item", { id: itemId, tab: "history" })}
      onDelete={() => confirmedRun("dismissDelivery", { id }, dismissal)}
    >
      <Headline
        icon="account-hard-hat-outline"
        title={sheet.firm.name}
        subtitle={joinDetails(
          format.date(sheet.date),
          format.money(sheet.totals.total, sheet.currency),
        )}
      >
        <VoidPill sheet={sheet} />
      </Headline>
      <Card rows>
        <Row
          icon="file-pdf-box"
          title={pdf.name}
          subtitle={format.size(pdf.sizeBytes)}
          onPress={() => navigation.navigate("Viewer", pdf)}
        />
      </Card>
      <Card>
        {homes.length ? (
          <SelectField
            name="propertyId"
            label={t("delivery.home")}
            options={homes.map((home) => ({ value: home.id, label: home.name }))}
            onChange={(homeId) =>
              form.setValue("choices", suggestChoices(client.view, homeId, sheet))
            }
          />
        ) : (
          <TextField name="name" label={t("start.names.own")} />
        )}
      </Card>
      {sheet.equipment.map((piece) => (
        <DeliveredPiece
          key={piece.itemId}
          sheet={sheet}
          piece={piece}
          items={isPlaced(piece) ? [] : items}
          match={matches[piece.itemId]}
        />
      ))}
      <Notice icon="lock-outline" message={t("delivery.private", { firm: sheet.firm.name })} />
    </FormScreen>
  );
}

export default function Delivery({ route }) {
  const row = useRow("deliveries", route.params.id);
  // Claiming empties the row, and the form must stay until it has moved on.
  const [shown, setShown] = useState(null);
  if (row?.sheet && row !== shown) setShown(row);
  return shown ? <Claim delivery={shown} /> : <Missing />;
}
