import { isShownByDefault } from "@tendbook/domain/features/sharing/listDisclosures.js";
import { useState } from "react";

export const getDisclosureKey = ({ recipient, row, field, value }) =>
  [recipient, row.id, field, value].join("/");

const getInitialChoice = (disclosure) => {
  const { decision = isShownByDefault(disclosure) } = disclosure;
  return { shown: Boolean(decision), rewording: typeof decision === "string" ? decision : null };
};

/** Holds the owner's unsaved choice, `{ shown, rewording }`, for each key of any disclosures. */
export const useChoices = (getKey = getDisclosureKey) => {
  const [choices, setChoices] = useState({});
  const getChoice = (disclosure) => choices[getKey(disclosure)] ?? getInitialChoice(disclosure);

  return {
    getChoice,
    isDirty: Object.keys(choices).length > 0,
    isChosen: (disclosure) => getKey(disclosure) in choices,
    setChoice: (disclosure, choice) =>
      setChoices((current) => ({ ...current, [getKey(disclosure)]: choice })),
    /** Returns the choices about `disclosures`, as a command or a route takes them. */
    listDecisions: (disclosures, { withRecipient = false } = {}) =>
      disclosures.map((disclosure) => {
        const { row, field, value, recipient } = disclosure;
        return {
          id: row.id,
          field,
          value,
          ...(withRecipient && { recipient }),
          ...getChoice(disclosure),
        };
      }),
  };
};
