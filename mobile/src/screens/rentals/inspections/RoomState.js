import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Photos, Pill, Text } from "../../../components/Common";
import { joinDetails } from "../../../hooks/useFormat";

const RATING_LOOKS = {
  1: { icon: "close-octagon-outline", tone: "danger" },
  2: { icon: "alert-outline", tone: "warning" },
  3: { icon: "minus-circle-outline", tone: "brand" },
  4: { icon: "check-circle-outline", tone: "success" },
  5: { icon: "star-outline", tone: "success" },
};

export const describeRating = (t, rating) => joinDetails(rating, t(`inspection.ratings.${rating}`));

/** Returns an inspection's findings as one column, or for a check-out as two. */
export const listColumns = (t, inspection) =>
  inspection.checkIn
    ? [
        { heading: t("inspection.kinds.check_in"), found: inspection.checkIn },
        { heading: t("inspection.kinds.check_out"), found: inspection },
      ]
    : [{ heading: "", found: inspection }];

/** A column under an optional `heading`. Two of them share a row's width equally. */
export function Column({ heading, children }) {
  return (
    <View style={styles.column}>
      {heading ? (
        <Text variant="small" tone="muted">
          {heading}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Columns({ children }) {
  return <View style={styles.columns}>{children}</View>;
}

export function RatingPill({ state }) {
  const { t } = useTranslation();
  if (state?.rating)
    return <Pill {...RATING_LOOKS[state.rating]} label={describeRating(t, state.rating)} />;
  const label = t(state ? "inspection.unrated" : "inspection.absent");
  return <Pill tone="neutral" icon="circle-outline" label={label} />;
}

export function TenantPhotos({ keys = [] }) {
  const { t } = useTranslation();
  if (!keys.length) return null;
  return (
    <>
      <Text variant="small" tone="muted">
        {t("inspection.tenantPhotos.title")}
      </Text>
      <Photos keys={keys} />
    </>
  );
}

/** What one inspection found in a room. `state` is missing if it left the room out. */
export default function RoomState({ heading, state, tenantPhotoKeys }) {
  return (
    <Column heading={heading}>
      <RatingPill state={state} />
      {state && <Photos keys={state.photoKeys} />}
      {state?.note && <Text selectable>{state.note}</Text>}
      <TenantPhotos keys={tenantPhotoKeys} />
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 12 },
  column: { flex: 1, gap: 6 },
});
