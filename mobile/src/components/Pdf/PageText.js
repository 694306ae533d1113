import { findBestPassage } from "@tendbook/domain/features/search/matches.js";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GUTTER, PAGE_WIDTH } from "../../styles/theme";
import { Button, Inline, Text } from "../Common";
import Highlight from "../Search/Highlight";

const SCROLL_MARGIN = 72;

/** The words of one of `pages`, in place of a file that is not on the device. `notice` says why. */
export default function PageText({ pages, page, query, notice, onJump }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const text = pages[page - 1] || t("reader.blankPage");
  const passageStart = text.lastIndexOf("\n", findBestPassage(text, query) ?? 0) + 1;
  const scrollToPassage = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({
      y: Math.max(nativeEvent.layout.y - SCROLL_MARGIN, 0),
      animated: false,
    });
  const renderStep = (label, number) =>
    number >= 1 &&
    number <= pages.length && (
      <Button grow kind="tonal" size="small" label={label} onPress={() => onJump(number)} />
    );
  return (
    <>
      <View style={styles.column}>{notice}</View>
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.column}>
        <Highlight query={query}>
          {passageStart > 0 && <Text selectable>{text.slice(0, passageStart - 1)}</Text>}
          <Text key={`${page} ${passageStart}`} selectable onLayout={scrollToPassage}>
            {text.slice(passageStart)}
          </Text>
        </Highlight>
        <Inline style={styles.steps}>
          {renderStep(t("reader.previousPage"), page - 1)}
          {renderStep(t("reader.nextPage"), page + 1)}
        </Inline>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: PAGE_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  steps: { marginVertical: 16 },
});
