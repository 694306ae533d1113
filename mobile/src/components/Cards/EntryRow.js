import { useNavigation } from "@react-navigation/native";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import { Row, SyncMark, Text, Thumbnail } from "../Common";
import OriginPill from "../Maintenance/OriginPill";

export const ENTRY_LOOKS = {
  maintenance: { icon: "check-circle-outline", tone: "success" },
  repair: { icon: "wrench-outline", tone: "accent" },
};

/**
 * A service record. Under its own item (`alone`) it does not name the item again. One that was
 * typed says so only with `showsOrigin`.
 */
export default function EntryRow({ row: entry, alone, showsOrigin, ...props }) {
  const navigation = useNavigation();
  const format = useFormat();
  const parent = useParentLabel(entry);
  const photo = entry.photoKeys?.[0];
  return (
    <Row
      {...ENTRY_LOOKS[entry.kind]}
      leading={photo && <Thumbnail mediaKey={photo} />}
      title={entry.summary}
      subtitle={!alone && parent.label}
      onPress={() => navigation.navigate("Entry", { id: entry.id })}
      {...props}
    >
      <Text variant="small" tone="muted" lines={2}>
        {joinDetails(
          format.dateOf(entry, "date"),
          entry.cost && format.moneyOf(entry, "cost"),
          entry.provider,
        )}
      </Text>
      {(entry.origin || showsOrigin) && <OriginPill entry={entry} />}
      <SyncMark id={entry.id} />
    </Row>
  );
}
