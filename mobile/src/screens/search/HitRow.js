import { useNavigation } from "@react-navigation/native";
import { buildSnippet, findMatchRanges } from "@tendbook/domain/features/search/matches.js";
import { listNestedTexts } from "@tendbook/domain/features/search/sources.js";
import Highlight from "../../components/Search/Highlight";
import { useRow } from "../../context/RecordsContext";
import { useSlot } from "../../context/SlotContext";
import PageRow from "./PageRow";

const MATCH_OPTIONS = { matchesParts: true };

const buildExcerpt = ({ row, source: { table, excerptFields = [] } }, query) => {
  const texts = [...excerptFields.map((field) => row[field]), ...listNestedTexts(table, row)];
  const text = texts.find(
    (value) => value && findMatchRanges(value, query, MATCH_OPTIONS).length > 0,
  );
  return text && buildSnippet(text, query, MATCH_OPTIONS);
};

function RecordRow({ source: { Row, screen, idField = "id" }, row, excerpt }) {
  const navigation = useNavigation();
  const openRecord = () => navigation.navigate(screen, { id: row[idField] });
  return <Row row={row} excerpt={excerpt} {...(screen && { onPress: openRecord })} />;
}

/** A part of a record, such as a job's note, is shown as that record. */
function PartRow({ source: { group, idField }, row: part, excerpt }) {
  const row = useRow(group, part[idField]);
  const source = useSlot("searchSources").find(({ table }) => table === group);
  return row && <RecordRow {...{ source, row, excerpt }} />;
}

/** One `hit`, with the words of a parsed `query` marked. With `alone`, its item goes unnamed. */
export default function HitRow({ hit, query, alone }) {
  const { row, page, source } = hit;
  const SourceRow = source.group ? PartRow : RecordRow;
  return (
    <Highlight query={query} matchesParts={!page}>
      {page ? (
        <PageRow hit={hit} query={query} alone={alone} />
      ) : (
        <SourceRow source={source} row={row} excerpt={buildExcerpt(hit, query)} />
      )}
    </Highlight>
  );
}
