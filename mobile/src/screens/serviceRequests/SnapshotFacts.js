import { listSnapshotFacts } from "@tendbook/domain/features/serviceRequests/templates/snapshotFacts.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { Facts } from "../../components/Common";
import { joinDetails } from "../../hooks/useFormat";

const joinByLabel = (facts) =>
  [...groupBy(facts, ({ label }) => label).values()].map((group) => ({
    ...group[0],
    value: group.map(({ value }) => value).join("\n"),
  }));

/** All that a request tells its recipient, beside its description and photos. */
export default function SnapshotFacts({ snapshot }) {
  const { t, i18n } = useTranslation();
  const { contact, equipment, history } = listSnapshotFacts(snapshot, i18n.resolvedLanguage);
  const entries = history.map(({ label: date, value: summary }) => ({
    label: t("serviceRequest.history"),
    value: joinDetails(date, summary),
  }));
  return <Facts facts={joinByLabel([...contact, ...equipment, ...entries])} />;
}
