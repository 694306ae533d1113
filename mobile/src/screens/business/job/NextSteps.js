import { useNavigation } from "@react-navigation/native";
import { isSigned, obstacleTo } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { Button, Inline } from "../../../components/Common";
import { useClient } from "../../../context/RecordsContext";
import { useFeedback } from "../../../hooks/useFeedback";
import { useFormat } from "../../../hooks/useFormat";
import { useCloseOut, useReopen } from "./useJobSteps";

/** The steps offered in each status. The last is the main one. */
const OFFERED = {
  requested: ["start", "schedule"],
  scheduled: ["start"],
  in_progress: ["complete", "finish"],
  completed: ["finish"],
  invoiced: ["report"],
  cancelled: ["reopen"],
};

const useSteps = (job) => {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const format = useFormat();
  const { confirm, toast } = useFeedback();
  const { closeOut, mailed } = useCloseOut(job);
  const reopen = useReopen(job);
  const { id } = job;
  const go = (screen, params) => navigation.navigate(screen, { id, ...params });

  const complete = async () => {
    const obstacle = obstacleTo("complete", job);
    if (obstacle) {
      const question = {
        title: t("jobSignature.needed"),
        message: format.errorCode(obstacle),
        action: t("jobSignature.get"),
      };
      return (await confirm(question)) && go("SignJob");
    }
    await client.run("completeJob", { id });
    toast(t("job.completedFor", { total: format.money(job.total, job.currency) }));
  };
  const finish = isSigned(job)
    ? { label: mailed ? "invoiceAndSend" : "invoice", onPress: closeOut }
    : {
        label: mailed ? "signAndSend" : "signAndInvoice",
        onPress: () => go("SignJob", { next: "invoice" }),
      };

  return {
    schedule: { label: "schedule", icon: "calendar-outline", onPress: () => go("JobEditor") },
    start: { label: "start", icon: "play-outline", onPress: () => client.run("startJob", { id }) },
    complete: { label: "complete", onPress: complete },
    finish,
    report: { label: "report", icon: "file-document-outline", onPress: () => go("JobReport") },
    reopen: { label: "reopen", icon: "restore", onPress: reopen },
  };
};

/** The footer that takes a job on to its next status. */
export default function NextSteps({ job }) {
  const { t } = useTranslation();
  const steps = useSteps(job);
  const offered = OFFERED[job.status];
  return (
    <Inline>
      {offered.map((name) => (
        <Button
          key={name}
          grow
          size="gloved"
          kind={name === offered.at(-1) ? "filled" : "tonal"}
          {...steps[name]}
          label={t(`job.steps.${steps[name].label}`)}
        />
      ))}
    </Inline>
  );
}
