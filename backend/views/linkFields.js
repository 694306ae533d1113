import { html } from "@tendbook/domain/templates/html.js";
import { describeLinkError } from "./linkPages.js";

/** A labelled input of a link's form. After a refused POST it has what was typed, and its error. */
export const renderField = (
  page,
  { name, label, attributes, value: initialValue, isMultiline },
) => {
  const value = page.values[name] ?? initialValue;
  const errorCode = page.error?.fields?.[name];
  const allAttributes = html`name="${name}" ${attributes}
  ${errorCode && html`aria-invalid="true" autofocus`}`;
  const control = isMultiline
    ? html`<textarea ${allAttributes}>${value}</textarea>`
    : html`<input ${allAttributes} value="${value}" />`;
  return html`<label>${label} ${control}</label>
    ${errorCode && html`<p class="fail">${describeLinkError(errorCode, page.language)}</p>`}`;
};
