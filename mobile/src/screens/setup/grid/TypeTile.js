import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, IconTile, Text, Touchable } from "../../../components/Common";
import { useLook } from "../../../context/LookContext";
import { useFormat } from "../../../hooks/useFormat";
import { iconOfItem } from "../../../styles/equipmentIcons";
import { RADIUS } from "../../../styles/theme";

function TypeTile({ type, tone, recordedCount, isChecked, onToggle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useLook();
  const look = { backgroundColor: colors.card, borderColor: isChecked ? colors.link : colors.edge };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onToggle(type)}
      style={[styles.tile, look]}
    >
      <IconTile icon={iconOfItem({ type })} tone={tone} size={56} />
      <Text variant="tiny" center>
        {t(`types.${type}`)}
      </Text>
      {recordedCount > 0 && (
        <Text variant="tiny" tone="muted" center>
          {t("setup.recorded", { number: format.number(recordedCount) })}
        </Text>
      )}
      <View style={[styles.mark, { backgroundColor: colors.card }]}>
        <Icon
          name={isChecked ? "check-circle" : "circle-outline"}
          tone={isChecked ? "link" : "inputEdge"}
          size={22}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  mark: { position: "absolute", top: 5, end: 5, borderRadius: 11 },
});

export default memo(TypeTile);
