import { useNavigation } from "@react-navigation/native";
import { PARTIES, stageOf } from "@tendbook/domain/features/rentals/inspections.js";
import { isRenterInspection } from "@tendbook/domain/features/rentals/renterRecords.js";
import { View } from "react-native";
import { Button, Card, Notice, Section, Text } from "../../../components/Common";
import { FieldPair } from "../../../components/Fields";
import SignatureImage from "../../../components/Signature/SignatureImage";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { useInspectionWording } from "./useInspectionWording";

/** Says, above a form, that saving a change will undo a signature. */
export function ClearsSignatures({ inspection }) {
  const t = useInspectionWording(inspection);
  return inspection.landlordSig || inspection.tenantSig ? (
    <Notice tone="warning" message={t("inspection.editClears")} />
  ) : null;
}

function Signature({ inspection, party, device }) {
  const t = useInspectionWording(inspection);
  const navigation = useNavigation();
  const format = useFormat();
  const signing = inspection[`${party}Signing`];
  const maySign = !signing && (device === "landlord" || device === party);
  const unsignedKey =
    inspection.unsignedParty === "tenant"
      ? "inspection.stages.tenantUnsigned"
      : "inspection.unsigned";
  const state = signing
    ? t(`inspection.signedOn.${signing.device}`, { date: format.date(signing.date) })
    : t(maySign && device !== party ? "inspection.handOver" : unsignedKey);
  return (
    <Card>
      <View>
        <Text variant="strong">{joinDetails(t(`inspection.parties.${party}`), signing?.name)}</Text>
        <Text variant="small" tone="muted">
          {state}
        </Text>
      </View>
      {signing && <SignatureImage mediaKey={inspection[`${party}Sig`]} />}
      {maySign && (
        <Button
          kind={device === party ? "filled" : "tonal"}
          icon="draw"
          label={t(`inspection.sign.${party}`)}
          onPress={() => navigation.navigate("SignInspection", { id: inspection.id, party })}
        />
      )}
    </Card>
  );
}

/** `device` is the party whose device this is, if they may still sign. */
export default function Signatures({ inspection, device }) {
  const t = useInspectionWording(inspection);
  const parties = isRenterInspection(inspection) ? ["tenant", "landlord"] : PARTIES;
  return (
    <Section title={t("inspection.signatures")}>
      {device && inspection.supersededSignature && stageOf(inspection) === "draft" && (
        <Notice tone="warning" message={t("inspection.signAgain")} />
      )}
      <FieldPair minWidth={280}>
        {parties.map((party) => (
          <Signature key={party} {...{ inspection, party, device }} />
        ))}
      </FieldPair>
      {device && (
        <Text variant="small" tone="muted">
          {t("inspection.locks")}
        </Text>
      )}
      {device === "landlord" && stageOf(inspection) === "draft" && (
        <Text variant="small" tone="muted">
          {t("inspectionLink.signFirst")}
        </Text>
      )}
    </Section>
  );
}
