import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { selectRecordings } from "../../services/recordings";
import { Button, Sheet } from "../Common";
import Recording from "./Recording";

/** Opens the recordings that a job's report is waiting for. */
export default function ReviewButton({ job }) {
  const { t } = useTranslation();
  const recordings = useRecords(selectRecordings, job.id);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        grow
        icon="text-box-check-outline"
        label={t("dictation.review")}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t("dictation.title")} onClose={() => setOpen(false)}>
          {recordings.map((recording) => (
            <Recording key={recording.id} recording={recording} />
          ))}
        </Sheet>
      )}
    </>
  );
}
