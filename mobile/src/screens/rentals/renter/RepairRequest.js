import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Card, Inline, Notice, Photos, SyncMark, Text } from "../../../components/Common";
import { Screen, useDeleteAction } from "../../../components/Page";
import { useClient } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { usePermission } from "../../../hooks/usePermission";
import { ProblemPill } from "../problems/ProblemRow";
import Sendings from "./Sendings";

/** A problem that a renter has logged for a landlord who has no account. */
export default function RepairRequest({ row: problem }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const format = useFormat();
  const editable = usePermission("edit", problem);
  const canResolve = usePermission("logWork", problem);
  const { id, resolvedDate, resolution, cost, currency, provider, notes } = problem;
  const remove = useDeleteAction("withdrawProblem", id, t("repairRequest.one"));

  return (
    <Screen title={t("repairRequest.one")} actions={[editable && !resolvedDate && remove]}>
      <Card>
        <Text variant="strong" selectable>
          {problem.description}
        </Text>
        <Inline>
          <ProblemPill problem={problem} />
          <SyncMark id={id} />
        </Inline>
        <Photos keys={problem.photoKeys} />
      </Card>
      {problem.sendings && <Sendings problem={problem} editable={editable} />}
      {resolvedDate && (
        <Notice
          tone="success"
          title={t("repairRequest.fixedOn", { date: format.date(resolvedDate) })}
          message={joinDetails(resolution, cost && format.money(cost, currency), provider, notes)}
        />
      )}
      {canResolve && !resolvedDate && (
        <Button
          icon="check"
          label={t("repairRequest.fix")}
          onPress={() => navigation.navigate("ResolveProblem", { id })}
        />
      )}
      {editable && resolvedDate && (
        <Button
          kind="tonal"
          icon="restore"
          label={t("problem.reopen")}
          onPress={() => client.run("reopenProblem", { id })}
        />
      )}
    </Screen>
  );
}
