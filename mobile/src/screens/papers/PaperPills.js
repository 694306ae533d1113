import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Inline, Pill, SyncMark } from "../../components/Common";
import { useSyncStatus } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import { DOCUMENT_ICONS, iconOfItem } from "../../styles/equipmentIcons";

function ReadingPill({ reading }) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus(({ connection }) => connection === "offline");
  if (!reading) {
    const label = t(isOffline ? "papers.readLater" : "papers.reading");
    return <Pill tone="neutral" icon="text-recognition" label={label} />;
  }
  const { kind, problem } = reading;
  if (problem)
    return <Pill tone="warning" icon="alert-outline" label={t(`papers.problems.${problem}`)} />;
  if (kind === "bill") return <Pill icon="wrench-outline" label={t("papers.bill")} />;
  return <Pill icon={DOCUMENT_ICONS[kind]} label={t(`document.types.${kind}`)} />;
}

/** A paper's kind or why it has none yet, its number of photos, and the evidence for its `match`. */
export default function PaperPills({ paper: { id, reading, files }, match }) {
  const { t } = useTranslation();
  const placeName = usePlaceName(match?.item);
  return (
    <>
      <Inline style={styles.pills}>
        <ReadingPill reading={reading} />
        {files.length > 1 && (
          <Pill tone="neutral" label={t("papers.pages", { count: files.length })} />
        )}
        {match && (
          <Pill
            tone="neutral"
            icon={iconOfItem(match.item)}
            label={joinDetails(t(`papers.evidence.${match.evidence}`), placeName)}
          />
        )}
      </Inline>
      <SyncMark id={id} />
    </>
  );
}

const styles = StyleSheet.create({ pills: { gap: 4, marginVertical: 2 } });
