import { isPhotoFrozen } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { PhotoButtons, Photos, Section } from "../../../components/Common";
import { useClient } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { requeueReport } from "../../../services/reportRequests";
import { buttonSizeOn } from "./AddButton";
import { useOfferReissue } from "./useJobSteps";

export default function JobPhotos({ job }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const offerReissue = useOfferReissue(job);
  const { id, photoKeys } = job;
  if (job.archived && !photoKeys.length) return null;

  const add = async (files) => {
    await client.runAll(
      files.map((file) => ({
        name: "addJobPhoto",
        input: { id, mediaKey: file.key },
        files: [file],
      })),
    );
    await requeueReport(client, job);
  };
  const remove = async (mediaKey) => {
    if (isPhotoFrozen(job, mediaKey)) return offerReissue();
    await confirmedRun("removeJobPhoto", { id, mediaKey }, { title: t("job.deletePhoto") });
    await requeueReport(client, job);
  };
  return (
    <Section title={t("photos.title")}>
      <Photos keys={photoKeys} onRemove={!job.archived && remove} />
      {!job.archived && <PhotoButtons size={buttonSizeOn(job)} onPick={add} />}
    </Section>
  );
}
