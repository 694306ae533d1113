import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useInputStyle } from "../Fields/useInputStyle";
import Icon from "./Icon";
import IconButton from "./IconButton";
import { MAX_FONT_SCALE } from "./Text";

export default function SearchBox({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[useInputStyle(), styles.input]}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="magnify" tone="muted" />
      </View>
      {value ? (
        <IconButton
          icon="close"
          label={t("common.clear")}
          tone="muted"
          onPress={() => onChange("")}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  input: { paddingHorizontal: 46 },
  glass: { position: "absolute", start: 16, pointerEvents: "none" },
  clear: { position: "absolute", end: 4 },
});
