import { useNavigation } from "@react-navigation/native";
import { getParentId } from "@tendbook/domain/features/equipment/recordParent.js";
import { isItemInUse } from "@tendbook/domain/features/visits/servicesDue.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Notice, Section, Text } from "../../components/Common";
import ParentField, { useChosenParent } from "../../components/Equipment/ParentField";
import { FieldPair, PhotosField, TextField, useRecordForm } from "../../components/Fields";
import { FormScreen, PermissionGate } from "../../components/Page";
import { useClient, useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { useContactScopes } from "../../hooks/useContactScopes";
import { selectParent } from "../../selectors/recordParents";
import HistoryField from "./HistoryField";
import RecipientFields from "./RecipientFields";
import {
  getRecipientName,
  OTHER_RECIPIENT,
  selectLikelyRecipientKey,
  selectOpenRequests,
  selectRecipients,
  selectRequests,
} from "./selectors";
import SnapshotFacts from "./SnapshotFacts";
import { useRequestSnapshot } from "./useRequestSnapshot";

const BLANK = {
  parentId: "",
  recipientKey: OTHER_RECIPIENT,
  email: "",
  description: "",
  photoKeys: [],
  newPhotos: [],
  preferredTimes: "",
  senderName: "",
  senderPhone: "",
  address: "",
  historyIds: [],
};

function OpenRequestNotice({ itemId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [request] = useRecords(selectOpenRequests, "itemId", itemId);
  if (!request) return null;
  const open = {
    label: t("serviceRequest.open"),
    onPress: () => navigation.navigate("ServiceRequest", { id: request.id }),
  };
  const message = t("serviceRequest.alreadyOpen", { name: getRecipientName(request) });
  return <Notice tone="warning" message={message} actions={[open]} />;
}

function RequestForm({ initialParent, task, problem, source, firmId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const viewer = useViewer();
  const scopes = useContactScopes(initialParent.scope);
  const recipients = useRecords(selectRecipients, viewer, scopes);
  const likelyKey = useRecords(selectLikelyRecipientKey, scopes, initialParent.item);
  const [lastRequest] = useRecords(selectRequests, "createdBy", viewer.user.id);
  const form = useRecordForm("serviceRequest", BLANK, {
    parentId: getParentId(initialParent),
    recipientKey: source ? null : (firmId ?? likelyKey),
    description: (source ?? problem)?.description ?? task?.title,
    photoKeys: (source ?? problem)?.photoKeys,
    preferredTimes: source?.preferredTimes,
    senderName: viewer.user.displayName,
    senderPhone: lastRequest?.senderPhone,
  });
  const { parent, getParentInput } = useChosenParent(form);
  const { snapshot, entries, hasAddress } = useRequestSnapshot(form, parent, problem);
  const recipientKey = useWatch({ control: form.control, name: "recipientKey" });
  const recipient = recipients.find(({ key }) => key === recipientKey);

  const send = ({ email, description, photoKeys, newPhotos: files }) => {
    const input = {
      ...snapshot,
      ...getParentInput(),
      taskId: task?.id,
      problemId: problem?.id,
      businessId: recipient?.businessId,
      email: recipient ? recipient.email : email,
      recipientName: recipient?.name,
      description,
      photoKeys: [...photoKeys, ...files.map(({ key }) => key)],
    };
    return client.run("requestService", input, { files });
  };

  return (
    <FormScreen
      form={form}
      title={t("serviceRequest.ask")}
      saveLabel={t("serviceRequest.send")}
      onSave={send}
      onSaved={({ id }) => navigation.replace("ServiceRequest", { id })}
    >
      {parent?.item && <OpenRequestNotice itemId={parent.item.id} />}
      <Card>
        <RecipientFields recipients={recipients} recipient={recipient} />
        {!task && !problem && <ParentField parent={parent} capability="share" />}
        <TextField
          name="description"
          kind="multiline"
          label={t("serviceRequest.description")}
          placeholder={t("serviceRequest.descriptionExample")}
        />
        <PhotosField />
        <TextField
          name="preferredTimes"
          label={t("serviceRequest.preferredTimes")}
          placeholder={t("serviceRequest.preferredTimesExample")}
        />
        <FieldPair>
          <TextField name="senderName" label={t("serviceRequest.senderName")} autoComplete="name" />
          <TextField
            name="senderPhone"
            kind="phone"
            label={t("serviceRequest.senderPhone")}
            autoComplete="tel"
          />
        </FieldPair>
        {!hasAddress && (
          <TextField name="address" label={t("property.address")} autoComplete="street-address" />
        )}
      </Card>
      <HistoryField entries={entries} />
      <Section title={t("serviceRequest.preview")}>
        <Text variant="small" tone="muted">
          {t("serviceRequest.previewHelp")}
        </Text>
        <SnapshotFacts snapshot={snapshot} />
      </Section>
    </FormScreen>
  );
}

/** An item that has been replaced or deleted gives way to its property. */
const selectInitialParent = (view, id) => {
  const item = view.get("items", id);
  return selectParent(view, item && !isItemInUse(item) ? item.propertyId : id);
};

/**
 * Asks for service on `itemId`, `propertyId`, `taskId` or `problemId`, optionally of the firm
 * `firmId`. With `sourceId`, it starts from that earlier request.
 */
export default function AskForService({ route: { params = {} } }) {
  const source = useRow("serviceRequests", params.sourceId);
  const task = useRow("tasks", (source ?? params).taskId);
  const problem = useRow("problems", (source ?? params).problemId);
  const initialParent = useRecords(
    selectInitialParent,
    getParentId(source ?? task ?? problem ?? params),
  );
  return (
    <PermissionGate capability="share" row={initialParent}>
      <RequestForm {...{ initialParent, task, problem, source }} firmId={params.firmId} />
    </PermissionGate>
  );
}
