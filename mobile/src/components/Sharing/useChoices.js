import { isShownByDefault } from "@tendbook/domain/features/sharing/listDisclosures.js";
import { useState } from "react";
import { useRecordForm } from "../Fields/useRecordForm";

export const getDisclosureKey = ({ recipient, row, field, value }) =>
  [recipient, row.id, field, value].join("/");

const getInitialChoice = (disclosure) => {
  const { decision = isShownByDefault(disclosure) } = disclosure;
  return { shown: Boolean(decision), rewording: typeof decision === "string" ? decision : null };
};

/**
 * Holds the owner's unsaved choice, `{ shown, rewording }`, for each key of any disclosures. A form
 * passes its `draft`, so that a text that was unticked is not ticked again when that is restored.
 */
export const useChoices = ({ draft, getKey = getDisclosureKey } = {}) => {
  const [choices, setChoices] = useState(draft?.restoredChoices ?? {});
  const setChoice = (disclosure, choice) => {
    const newChoices = { ...choices, [getKey(disclosure)]: choice };
    setChoices(newChoices);
    // The form reports a draft that cannot be stored.
    draft?.update({ choices: newChoices }).catch(() => {});
  };
  const getChoice = (disclosure) => choices[getKey(disclosure)] ?? getInitialChoice(disclosure);

  return {
    getChoice,
    isDirty: Object.keys(choices).length > 0,
    isChosen: (disclosure) => getKey(disclosure) in choices,
    setChoice,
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

/** Like `useChoices`, for a screen with no form. Rewordings are kept until `removeDraft()`. */
export const useDraftChoices = () => {
  const { draft } = useRecordForm("disclosureChoices", {});
  return { ...useChoices({ draft }), removeDraft: draft.remove };
};
