import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSearch } from "../../hooks/useSearch";
import Icon from "./Icon";
import Row from "./Row";
import SearchBox from "./SearchBox";
import Sheet from "./Sheet";
import Text from "./Text";
import VirtualRows from "./VirtualRows";

const SEARCH_FROM = 9;

const textOf = ({ label, detail }) => [label, detail];
const getOptionKey = ({ value }) => String(value);

/** Picks one of `{ value, label, detail, icon }`. A long list can also be searched. */
export default function PickerSheet({ title, options, value, footer, onPick, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const found = useSearch(options, query, textOf);
  const isSearchable = options.length >= SEARCH_FROM;
  const pick = (option) => {
    onClose();
    return onPick(option.value);
  };
  const renderOption = (option) => (
    <Row
      icon={option.icon}
      title={option.label}
      subtitle={option.detail}
      selected={option.value === value}
      trailing={option.value === value && <Icon name="check" tone="link" />}
      onPress={() => pick(option)}
    />
  );
  return (
    <Sheet title={title} fullHeight={isSearchable} footer={footer} onClose={onClose}>
      {isSearchable && <SearchBox label={t("search.title")} value={query} onChange={setQuery} />}
      <VirtualRows rows={found} getKey={getOptionKey} renderRow={renderOption} />
      {found.length === 0 && (
        <Text tone="muted" center>
          {t("search.nothing")}
        </Text>
      )}
    </Sheet>
  );
}
