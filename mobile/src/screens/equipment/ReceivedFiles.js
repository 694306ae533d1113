import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { invalid, invalidField } from "@tendbook/domain/errors/refusal.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, CheckRow, EmptyState, IconButton, Notice } from "../../components/Common";
import { listItemOptions } from "../../components/Equipment/itemOptions";
import { ChoiceField, Form, FormError, SelectField, useRecordForm } from "../../components/Fields";
import { Screen } from "../../components/Page";
import { useReceivedFiles } from "../../context/ReceivedFilesContext";
import { useClient, useRecords, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import { replaceWithRecord } from "../../navigation/stackRouter";
import { findItems } from "../../selectors/equipment";
import { getDocumentTypeOptions } from "./AddDocuments";

const selectItemOptions = (view, viewer) =>
  listItemOptions(
    view,
    findItems(view).filter((item) => isPermitted(viewer, "edit", item)),
  );

function RejectedEntry({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useReceivedFiles();
  return (
    <Notice
      tone="danger"
      title={t("draft.fileRejected", { name: entry.name })}
      message={format.error({ code: entry.errorCode })}
      actions={[{ label: t("received.dismiss"), onPress: () => store.remove(entry) }]}
    />
  );
}

function FileRow({ entry, ...checkbox }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { store } = useReceivedFiles();
  const { name } = entry;
  const discardFile = async () => {
    const question = {
      title: t("received.discardQuestion"),
      message: name,
      action: t("received.discard"),
    };
    if (await confirm(question)) await store.remove(entry);
  };
  return (
    <CheckRow
      title={name}
      {...checkbox}
      trailing={
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t("received.discardFile", { name })}
          onPress={discardFile}
        />
      }
    />
  );
}

/** Asks which item the files from another app are for. Those left unticked go on waiting. */
export default function ReceivedFiles({ navigation }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const { store, entries } = useReceivedFiles();
  const itemOptions = useRecords(selectItemOptions, useViewer());
  const form = useRecordForm({ itemId: "", type: "receipt" });
  const [isUntickedById, setIsUntickedById] = useState({});
  const usableEntries = entries.filter(({ errorCode }) => !errorCode);
  const rejectedEntries = entries.filter(({ errorCode }) => errorCode);

  const attachEntry = async (entry, values) => {
    // The app may have stopped between attaching a file and removing its entry.
    if (!client.view.find("documents", { mediaKey: entry.key }).length) {
      const files = [await store.readFile(entry)];
      await client.run("addDocument", { ...values, mediaKey: entry.key }, { files });
    }
    await store.remove(entry);
  };

  const attachTickedFiles = async (values) => {
    const tickedEntries = usableEntries.filter(({ id }) => !isUntickedById[id]);
    if (!tickedEntries.length) throw invalid("choose_files");
    if (!values.itemId) throw invalidField("itemId", "required");
    for (const entry of tickedEntries) await attachEntry(entry, values);
    toast(t("received.attached", { name: client.view.get("items", values.itemId).name }));
    form.reset();
    setIsUntickedById({});
    if (tickedEntries.length === entries.length)
      replaceWithRecord(navigation, "Item", { id: values.itemId, tab: "documents" });
  };
  const submit = () => form.attempt(attachTickedFiles);

  const footer = (
    <>
      <FormError />
      <Button label={t("received.attach")} onPress={submit} />
    </>
  );

  return (
    <Form form={form} onSubmit={submit}>
      <Screen title={t("received.title")} footer={usableEntries.length > 0 && footer}>
        {rejectedEntries.map((entry) => (
          <RejectedEntry key={entry.id} entry={entry} />
        ))}
        {usableEntries.length ? (
          <>
            <Card rows>
              {usableEntries.map((entry) => (
                <FileRow
                  key={entry.id}
                  entry={entry}
                  checked={!isUntickedById[entry.id]}
                  onChange={(checked) =>
                    setIsUntickedById({ ...isUntickedById, [entry.id]: !checked })
                  }
                />
              ))}
            </Card>
            <SelectField
              name="itemId"
              label={t("received.whichItem")}
              hint={!itemOptions.length && t("received.noItems")}
              options={itemOptions}
            />
            <ChoiceField name="type" label={t("item.type")} options={getDocumentTypeOptions(t)} />
          </>
        ) : (
          <EmptyState
            icon="tray-arrow-down"
            title={t("received.none")}
            message={t("received.noneHelp")}
          />
        )}
      </Screen>
    </Form>
  );
}
