import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { unique } from "../../../utils/lists.js";
import { describeStatement } from "./describeStatement.js";

const isMatch = (statement, pattern) =>
  Object.keys(pattern).every((field) => statement[field] === pattern[field]);

/** True if a statement with the fields of `pattern` is among the `changes` since the signing. */
export const isAdded = (pattern, { changes }) =>
  changes.added.some((statement) => isMatch(statement, pattern));

export const renderAddedMark = (pattern, press) =>
  isAdded(pattern, press) && html` <span class="mark">${press.t("addedAfterSigning")}</span>`;

/** Lists what the signer saw and the report no longer says. Notes and photos are only named. */
export const renderRemovedWork = (press) => {
  const { t, changes } = press;
  if (!changes.removed.length) return null;
  const removed = changes.removed.map((one) => ({ ...one, text: describeStatement(one, press) }));
  const quoted = removed.filter(({ text }) => text);
  const otherKinds = unique(removed.filter(({ text }) => !text).map(({ kind }) => kind));
  return html`<ul class="removed">
    ${quoted.map(({ name, text }) => html`<li>${name && html`${typed(name)}: `}${typed(text)}</li>`)}
    ${otherKinds.map((kind) => html`<li>${t(`removedKinds.${kind}`)}</li>`)}
  </ul>`;
};
