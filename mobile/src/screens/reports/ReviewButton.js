import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import Recording from "./Recording";
import { selectRecordings } from "./recordings";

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
