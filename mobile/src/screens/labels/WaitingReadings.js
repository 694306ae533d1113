import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import DelayedReadingNotice from "../../components/Labels/DelayedReadingNotice";
import LabelReviewSheet from "../../components/Labels/LabelReviewSheet";
import { useClient, useRecords, useSyncStatus } from "../../context/RecordsContext";
import { useFileUri } from "../../hooks/useFileUri";
import {
  addDatePrecision,
  LABEL_FIELDS,
  prependValues,
  READINGS,
} from "../../services/labelReadings";

function ReviewSheet({ reading, item, onClose }) {
  const client = useClient();
  const { uri } = useFileUri(reading.fileKey);
  const seen = Object.fromEntries(LABEL_FIELDS.map((field) => [field, item[field]]));
  const confirm = async (values) => {
    await client.run("editItem", { ...addDatePrecision(values, item), id: item.id }, { seen });
    await client.removeLocal(READINGS, reading.id);
  };
  return (
    <LabelReviewSheet
      id={reading.id}
      uri={uri}
      currentValues={item}
      suggestions={prependValues(item, reading.suggestions)}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

function UnreadNotice({ reading: { failure, ...reading } }) {
  const { t } = useTranslation();
  const client = useClient();
  const isOffline = useSyncStatus(({ connection }) =>
    ["offline", "signedOut"].includes(connection),
  );
  if (isOffline) return <Notice icon="cloud-clock-outline" message={t("scan.later")} />;
  if (!failure) return <Notice icon="text-recognition" message={t("scan.reading")} />;
  const retry = () => client.putLocal(READINGS, reading).then(() => client.sync());
  const actions = [{ label: t("common.retry"), onPress: retry }];
  return <DelayedReadingNotice errorCode={failure.code} actions={actions} />;
}

function WaitingReading({ reading, item }) {
  const { t } = useTranslation();
  const client = useClient();
  const [reviewing, setReviewing] = useState(false);
  if (!reading.suggestions) return <UnreadNotice reading={reading} />;

  const { model, serial } = reading.suggestions;
  const actions = [
    { label: t("scan.check"), onPress: () => setReviewing(true) },
    {
      label: t("form.discard"),
      kind: "plain",
      onPress: () => client.removeLocal(READINGS, reading.id),
    },
  ];
  return (
    <>
      <Notice
        icon="text-recognition"
        title={t("scan.labelOf", { name: item.name })}
        message={t(model.length + serial.length ? "scan.wasRead" : "scan.nothingRead")}
        actions={actions}
      />
      {reviewing && (
        <ReviewSheet reading={reading} item={item} onClose={() => setReviewing(false)} />
      )}
    </>
  );
}

const selectReadings = (view, itemId) =>
  view
    .find(READINGS, itemId ? { itemId } : { suggestions: { not: null } })
    .map((reading) => ({ reading, item: view.get("items", reading.itemId) }))
    .filter(({ item }) => item && !item.deletedAt);

/** An item's waiting labels or, with no item, every label that has been read. */
export default function WaitingReadings({ item }) {
  return useRecords(selectReadings, item?.id).map((waiting) => (
    <WaitingReading key={waiting.reading.id} {...waiting} />
  ));
}
