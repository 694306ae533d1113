import { useNavigation } from "@react-navigation/native";
import { buildSnippet, findMatchRanges } from "@tendbook/domain/features/search/matches.js";
import { SOURCES } from "@tendbook/domain/features/search/sources.js";
import Highlight from "../../components/Search/Highlight";
import PageRow from "./PageRow";

const MATCH_OPTIONS = { matchesParts: true };

const buildExcerpt = ({ row, source }, query) => {
  const { table, excerptFields = [] } = source;
  const texts = [
    ...excerptFields.map((field) => row[field]),
    ...(SOURCES[table].listNestedTexts?.(row) ?? []),
  ];
  const text = texts.find(
    (value) => value && findMatchRanges(value, query, MATCH_OPTIONS).length > 0,
  );
  return text && buildSnippet(text, query, MATCH_OPTIONS);
};

/** One `hit`, with the words of a parsed `query` marked. With `alone`, its item goes unnamed. */
export default function HitRow({ hit, query, alone }) {
  const navigation = useNavigation();
  const { row, page, source } = hit;
  const openPage = () =>
    navigation.navigate("Document", { id: row.id, page, ...(query.text && { find: query.text }) });
  const openRecord = () => navigation.navigate(source.screen, { id: row[source.idField ?? "id"] });
  return (
    <Highlight query={query} matchesParts={!page}>
      {page ? (
        <PageRow row={row} page={page} query={query} alone={alone} onPress={openPage} />
      ) : (
        <source.Row row={row} excerpt={buildExcerpt(hit, query)} onPress={openRecord} />
      )}
    </Highlight>
  );
}
