import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSearch } from "../../hooks/useSearch";
import Icon from "./Icon";
import Row from "./Row";
import SearchBox from "./SearchBox";
import Sheet from "./Sheet";
import Text from "./Text";

const SEARCH_FROM = 9;
const MOST_SHOWN = 40;

const textOf = ({ label, detail }) => [label, detail];

/** Picks one of `{ value, label, detail, icon }`. A long list is searched instead of scrolled. */
export default function PickerSheet({ title, options, value, onPick, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const found = useSearch(options, query, textOf);
  const isSearchable = options.length >= SEARCH_FROM;
  const pick = (option) => {
    onClose();
    return onPick(option.value);
  };
  return (
    <Sheet title={title} fullHeight={isSearchable} onClose={onClose}>
      {isSearchable && <SearchBox label={t("search.title")} value={query} onChange={setQuery} />}
      <View>
        {found.slice(0, MOST_SHOWN).map((option) => (
          <Row
            key={option.value}
            icon={option.icon}
            title={option.label}
            subtitle={option.detail}
            selected={option.value === value}
            trailing={option.value === value && <Icon name="check" tone="link" />}
            onPress={() => pick(option)}
          />
        ))}
      </View>
      {found.length === 0 && (
        <Text tone="muted" center>
          {t("search.nothing")}
        </Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text variant="small" tone="muted" center>
          {t("search.forMore")}
        </Text>
      )}
    </Sheet>
  );
}
