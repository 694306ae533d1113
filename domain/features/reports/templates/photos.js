import { html } from "../../../templates/html.js";
import { photoRows } from "../../../templates/page.js";
import { isAdded } from "./changes.js";

/** Photos that were added after signing stand apart, under a mark. */
export const renderPhotos = ({ photoKeys }, press) => {
  const { t, pictures } = press;
  const keys = photoKeys.filter((key) => pictures[key]);
  if (!keys.length) return null;
  const addedKeys = keys.filter((value) => isAdded({ kind: "photo", value }, press));
  const signedKeys = keys.filter((key) => !addedKeys.includes(key));
  const addedPhotos = html`<p class="caption">
      <span class="mark">${t("addedAfterSigning")}</span>
    </p>
    ${photoRows(addedKeys, pictures)}`;
  return [photoRows(signedKeys, pictures), addedKeys.length > 0 && addedPhotos];
};
