import { joinWords } from "@tendbook/domain/features/labels/words.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TEXT_FIELDS } from "../../services/labelReadings";
import { RADIUS } from "../../styles/theme";
import { Chips, Text } from "../Common";
import ZoomView from "../Common/ZoomView";
import WordCanvas from "./WordCanvas";

/** Fills a field from the words that the user taps on the photo, through `onPick(name, value)`. */
export default function WordPicker({ onPick, ...photoProps }) {
  const { t } = useTranslation();
  const [name, setName] = useState("model");
  const [selections, setSelections] = useState({});
  const value = useWatch()[name];
  const selectedWords = selections[name] ?? [];

  const toggleWord = (word) => {
    const words = selectedWords.includes(word)
      ? selectedWords.filter((other) => other !== word)
      : [...selectedWords, word];
    const texts = words.map(({ text }) => text);
    setSelections({ ...selections, [name]: words });
    onPick(name, joinWords(name, texts));
  };

  return (
    <>
      <View style={styles.frame}>
        <ZoomView>
          {(size) => (
            <WordCanvas {...photoProps} {...{ size, selectedWords }} onToggle={toggleWord} />
          )}
        </ZoomView>
      </View>
      <Chips
        label={t("scan.fieldToFill")}
        options={TEXT_FIELDS.map((field) => ({ value: field, label: t(`item.${field}`) }))}
        value={name}
        onChange={setName}
      />
      <Text tone={selectedWords.length ? "text" : "muted"} aria-live="polite">
        {selectedWords.length ? `${t(`item.${name}`)}: ${value}` : t(`scan.tapWords.${name}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 340,
    borderRadius: RADIUS.control,
    overflow: "hidden",
    backgroundColor: "black",
  },
});
