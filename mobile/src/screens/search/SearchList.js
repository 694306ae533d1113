import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { MAX_QUERY_LENGTH, parseQuery } from "@tendbook/domain/features/search/query.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Loading, SearchBox, Text } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useViewer } from "../../context/RecordsContext";
import { useSlot } from "../../context/SlotContext";
import HitRow from "./HitRow";
import { useHits } from "./useHits";

/** So that the next group stays within reach. */
const COLLAPSED_GROUP_SIZE = 4;

const getGroup = ({ page, source }) => (page ? "pages" : (source.group ?? source.table));

/** A source with a `group` holds parts of that table's rows, and a row is listed once. */
const getHitKey = ({ row, page, source }) =>
  `${source.group ? row[source.idField] : row.id} ${page}`;

const canOpenHit = (viewer, { row, source }) =>
  !source?.capability || isPermitted(viewer, source.capability, row);

/** Groups the `hits` that `viewer` can open, in the order of each group's best one. */
const groupHits = (hits, sources, viewer) => {
  const sourcedHits = hits
    .map((hit) => ({
      ...hit,
      source: sources.find(({ table }) => table === hit.table),
    }))
    .filter((hit) => canOpenHit(viewer, hit));
  const entries = [...groupBy(sourcedHits, getHitKey)].map(([id, [hit]]) => ({ id, hit }));
  return [...groupBy(entries, ({ hit }) => getGroup(hit))];
};

/**
 * A search box over its results, for everything or for the item `itemId`. Before anything is typed
 * it lists `initialHits`, or else shows the EmptyState props `intro`.
 */
export default function SearchList({ label, itemId, initialHits = [], intro, ...frame }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [expandedGroups, setExpandedGroups] = useState([]);
  const text = useDeferredValue(typed).trim();
  const query = useMemo(() => parseQuery(text), [text]);
  const { hits, isIndexing, unreadCount } = useHits(query, itemId);
  const sources = useSlot("searchSources");
  const groups = groupHits(text ? hits : [...hits, ...initialHits], sources, useViewer());

  const changeQuery = (value) => {
    setTyped(value);
    setExpandedGroups([]);
  };
  const listRows = ([group, entries]) => {
    const heading = {
      heading: t(group === "pages" && !text ? "troubleshoot.pages" : `search.kinds.${group}`),
    };
    if (entries.length <= COLLAPSED_GROUP_SIZE + 1 || expandedGroups.includes(group))
      return [heading, ...entries];
    const count = entries.length - COLLAPSED_GROUP_SIZE;
    return [heading, ...entries.slice(0, COLLAPSED_GROUP_SIZE), { id: group, count }];
  };
  const renderRow = ({ id, hit, count }) =>
    hit ? (
      <HitRow hit={hit} query={query} alone={Boolean(itemId)} />
    ) : (
      <Button
        kind="plain"
        size="small"
        label={t("search.showMore", { number: count })}
        onPress={() => setExpandedGroups([...expandedGroups, id])}
      />
    );
  const isAwaitingHits = isIndexing && Boolean(text || itemId);
  const noHits = { title: t("search.nothing"), message: t("search.nothingHelp") };

  return (
    <ListScreen
      {...frame}
      header={
        <SearchBox
          label={label}
          value={typed}
          onChange={changeQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
        />
      }
      rows={groups.flatMap(listRows)}
      renderRow={renderRow}
      empty={!isAwaitingHits && <EmptyState icon="magnify" {...(text ? noHits : intro)} />}
      after={
        Boolean(text) && (
          <>
            {isIndexing && <Loading />}
            {unreadCount > 0 && (
              <Text variant="small" tone="muted" center>
                {t("search.unread", { count: unreadCount })}
              </Text>
            )}
          </>
        )
      }
    />
  );
}
