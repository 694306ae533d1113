import { MAX_QUERY_LENGTH } from "@tendbook/domain/features/search/query.js";
import { asciiDigits } from "@tendbook/domain/utils/numbers.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { GUTTER, PAGE_WIDTH } from "../../styles/theme";
import { IconButton, SearchBox, Text } from "../Common";
import { useInputStyle } from "../Fields/useInputStyle";

function PageInput({ page, pageCount, onJump }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const jumpToTyped = (text) => {
    setTyped(text);
    const number = Number.parseInt(asciiDigits(text), 10);
    if (number > 0) onJump(Math.min(number, pageCount));
  };
  return (
    <>
      <TextInput
        aria-label={t("reader.pageNumber")}
        value={typed ?? String(page)}
        onChangeText={jumpToTyped}
        onBlur={() => setTyped(null)}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        style={[useInputStyle(), styles.pageInput]}
      />
      <Text variant="small" tone="muted">
        {t("reader.ofPages", { total: pageCount })}
      </Text>
    </>
  );
}

const describeMatches = (t, { pages, isSearching }, page) => {
  if (!pages.length) return t(isSearching ? "reader.searching" : "reader.notFound");
  const position = pages.indexOf(page) + 1;
  return position
    ? t("reader.matchPosition", { position, total: pages.length })
    : t("reader.matchCount", { count: pages.length });
};

/** Find and page jump. `find` is from `useFind`, and `page` is the one in view. */
export default function ReaderToolbar({ find, page, pageCount, onJump }) {
  const { t } = useTranslation();
  const { pages } = find;
  const jumpToNext = () =>
    pages.length && onJump(pages.find((number) => number > page) ?? pages[0]);
  const jumpToPrevious = () => onJump(pages.findLast((number) => number < page) ?? pages.at(-1));
  const stepProps = { tone: "link", disabled: !pages.length };
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <SearchBox
            label={t("reader.find")}
            value={find.typed}
            onChange={find.setTyped}
            onSubmitEditing={jumpToNext}
            maxLength={MAX_QUERY_LENGTH}
          />
        </View>
        {pageCount > 1 && <PageInput page={page} pageCount={pageCount} onJump={onJump} />}
      </View>
      {find.query.terms.length > 0 && (
        <View style={[styles.row, styles.matches]}>
          <Text role="status" variant="small" tone="muted" style={styles.fill}>
            {describeMatches(t, find, page)}
          </Text>
          <IconButton
            {...stepProps}
            icon="chevron-up"
            label={t("reader.previousMatch")}
            onPress={jumpToPrevious}
          />
          <IconButton
            {...stepProps}
            icon="chevron-down"
            label={t("reader.nextMatch")}
            onPress={jumpToNext}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignSelf: "center",
    width: "100%",
    maxWidth: PAGE_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  matches: { marginBottom: -8, paddingStart: 4 },
  fill: { flex: 1 },
  pageInput: { width: 60, paddingHorizontal: 4, textAlign: "center" },
});
