import { useNavigation } from "@react-navigation/native";
import { LINE_KINDS } from "@tendbook/domain/features/business/inputRules.js";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { Inline, Section } from "../../../components/Common";
import Charges from "../report/Charges";
import AddButton from "./AddButton";
import { useOfferReissue } from "./useJobSteps";

export default function JobLines({ file: { job, lines } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offerReissue = useOfferReissue(job);
  const editable = isOpen(job);
  if (!editable && !lines.length) return null;

  const edit = ({ id }) => navigation.navigate("JobLineEditor", { id });
  const add = (kind) => navigation.navigate("JobLineEditor", { jobId: job.id, kind });
  return (
    <Section title={t("line.many")}>
      {lines.length > 0 && (
        <Charges
          terms={{ ...job, lines }}
          onPressLine={editable ? edit : job.status === "invoiced" && offerReissue}
        />
      )}
      {editable && (
        <Inline>
          {LINE_KINDS.map((kind) => (
            <AddButton
              key={kind}
              job={job}
              label={t(`line.addKind.${kind}`)}
              onPress={() => add(kind)}
            />
          ))}
        </Inline>
      )}
    </Section>
  );
}
