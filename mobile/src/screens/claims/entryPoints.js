import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Row, Section } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { selectItemClaims, selectOpenClaims } from "../../selectors/claims";
import { selectWarranties } from "../../selectors/equipment";
import { CLAIM_ICON } from "./ClaimPill";
import ClaimRow from "./ClaimRow";

function ClaimSection({ claims, alone }) {
  const { t } = useTranslation();
  if (!claims.length) return null;
  return (
    <Section title={t("claim.many")}>
      <RowCard rows={claims} Row={ClaimRow} alone={alone} />
    </Section>
  );
}

/** On Home, for those who can act on them, until each has its outcome. */
export function OpenClaims() {
  const { workspace } = useWorkspace();
  const claims = useRecords(selectOpenClaims, workspace.scopes);
  return workspace.readOnly ? null : <ClaimSection claims={claims} />;
}

export function ItemClaims({ item }) {
  return <ClaimSection claims={useRecords(selectItemClaims, item.id)} alone />;
}

export function AddClaimLink({ item: { id: itemId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useRecords(selectWarranties, itemId).length) return null;
  return (
    <Row
      icon={CLAIM_ICON}
      title={t("claim.add")}
      subtitle={t("claim.hint")}
      onPress={() => navigation.navigate("ClaimEditor", { itemId })}
    />
  );
}
