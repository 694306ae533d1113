import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { PhotoButtons, Photos, Section } from "../../../components/Common";
import { useClient } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { buttonSizeOn } from "./AddButton";

export default function JobPhotos({ job }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const { id, photoKeys } = job;
  const editable = isOpen(job);
  if (!editable && !photoKeys.length) return null;

  const add = (files) =>
    client.runAll(
      files.map((file) => ({
        name: "addJobPhoto",
        input: { id, mediaKey: file.key },
        files: [file],
      })),
    );
  const remove = (mediaKey) =>
    confirmedRun("removeJobPhoto", { id, mediaKey }, { title: t("job.deletePhoto") });
  return (
    <Section title={t("photos.title")}>
      <Photos keys={photoKeys} onRemove={editable && remove} />
      {editable && <PhotoButtons size={buttonSizeOn(job)} onPick={add} />}
    </Section>
  );
}
