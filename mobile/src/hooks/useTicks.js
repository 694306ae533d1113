import { useState } from "react";
import { useTranslation } from "react-i18next";

/** Which rows of a list are ticked, starting with `initial`. */
export const useTicks = (initial = []) => {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState(() => new Set(initial.map(({ id }) => id)));
  const among = (rows) => rows.filter(({ id }) => ticked.has(id));
  const set = (rows, checked) =>
    setTicked((before) => {
      const after = new Set(before);
      for (const { id } of rows) after[checked ? "add" : "delete"](id);
      return after;
    });

  return {
    among,
    clear: () => setTicked(new Set()),
    /** The props of a row's CheckRow. */
    boxOf: (row) => ({ checked: ticked.has(row.id), onChange: (checked) => set([row], checked) }),
    /** The props of a Button that ticks all of these rows, or unticks them once they all are. */
    allButtonOf: (rows) => {
      const all = among(rows).length === rows.length;
      return { label: t(all ? "ticks.none" : "ticks.all"), onPress: () => set(rows, !all) };
    },
  };
};
