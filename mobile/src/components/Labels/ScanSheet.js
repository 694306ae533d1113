import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { toFormPart } from "../../device/fileStore";
import { useFormat } from "../../hooks/useFormat";
import { combine, isUnusablePhoto, NOTHING_READ } from "../../services/labelReadings";
import { Button, Notice, Sheet } from "../Common";
import { useDiscardGuard } from "../Fields";
import DelayedReadingNotice from "./DelayedReadingNotice";
import LabelReview from "./LabelReview";
import { useRecordedItems } from "./useRecordedItems";
import Viewfinder from "./Viewfinder";

const useReading = (photo) => {
  const { api } = useClient();
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    if (!photo) return;
    api.upload("/labels/read", toFormPart(photo)).then(
      (read) => setOutcome({ read }),
      (error) => setOutcome({ error }),
    );
  }, [api, photo]);
  return outcome;
};

function ReadingStatus({ read, error }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (isUnusablePhoto(error)) return <Notice tone="danger" message={format.error(error)} />;
  if (error) return <DelayedReadingNotice errorCode={error.code} />;
  if (!read) return <Notice icon="text-recognition" message={t("scan.reading")} />;
  return read.model.length + read.serial.length ? null : (
    <Notice tone="warning" message={t("scan.nothingRead")} />
  );
}

function Captured({ photo, live = NOTHING_READ, currentValues, onCorrect, onConfirm }) {
  const { read, error } = useReading(photo);
  const kept = isUnusablePhoto(error) ? null : photo;
  const confirm = (values) =>
    onConfirm({ values, photo: kept, isUnread: !read && !(values.model && values.serial) });
  const status = photo && <ReadingStatus read={read && combine(live, read)} error={error} />;
  return (
    <LabelReview
      uri={photo?.uri}
      suggestions={read ? combine(live, read) : live}
      currentValues={currentValues}
      status={status}
      onCorrect={onCorrect}
      onConfirm={confirm}
    />
  );
}

/** From the camera, or a `capture` made elsewhere, to `onConfirm({ values, photo, isUnread })`. */
export default function ScanSheet({
  capture,
  currentValues,
  onCapture,
  onChoosePhoto,
  onScanAgain,
  onCorrect,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardGuard(Boolean(capture));
  const requestClose = async () => (await confirmDiscard()) && onClose();
  const { findBySerial, openItem, openIfSticker } = useRecordedItems(onClose);
  const recordedItem = findBySerial(capture?.live?.serial[0]);
  return (
    <Sheet title={t(capture ? "scan.check" : "item.scan")} onClose={requestClose}>
      {capture ? (
        <>
          {recordedItem && (
            <Notice
              icon="check-decagram-outline"
              message={t("scan.alreadyRecorded", { name: recordedItem.name })}
              actions={[{ label: t("scan.openItem"), onPress: () => openItem(recordedItem) }]}
            />
          )}
          <Captured
            key={capture.photo?.key}
            {...capture}
            currentValues={currentValues}
            onCorrect={onCorrect}
            onConfirm={onConfirm}
          />
          <Button kind="plain" label={t("scan.again")} onPress={onScanAgain} />
        </>
      ) : (
        <Viewfinder onCode={openIfSticker} onCapture={onCapture} onChoosePhoto={onChoosePhoto} />
      )}
    </Sheet>
  );
}
