import { findMatchRanges, splitAtRanges } from "@tendbook/domain/features/search/matches.js";
import { useCallback } from "react";
import { HighlightContext } from "../Common/HighlightContext";

/** Marks the words of a parsed `query` in every `Text` among its children. */
export default function Highlight({ query, matchesParts, children }) {
  const splitText = useCallback(
    (text) => splitAtRanges(text, findMatchRanges(text, query, { matchesParts })),
    [query, matchesParts],
  );
  return <HighlightContext value={splitText}>{children}</HighlightContext>;
}
