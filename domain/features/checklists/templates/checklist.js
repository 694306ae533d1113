import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { getAnswerKey } from "../../business/workSnapshot.js";
import { renderAddedMark } from "../../reports/templates/changes.js";
import { joinDetails } from "../../reports/templates/parties.js";
import { renderPhotos } from "../../reports/templates/photos.js";
import { listRecommendations } from "../jobChecklists.js";
import { describeRange, describeRecommendation, formatReading } from "./describePoint.js";

/** A failed point's note is its recommendation, which has a section of its own. */
const renderPoint = (point, itemId, press) => {
  const { label, result, note } = point;
  const mark = renderAddedMark({ kind: "answer", itemId, value: getAnswerKey(point) }, press);
  const range = point.value && describeRange(point, press);
  return html`<tr>
    <td>
      ${typed(label)}${mark} ${range && html`<span class="label tight">${range}</span>`}
      ${note && result !== "fail" && html`<p class="muted">${typed(note)}</p>`}
      ${renderPhotos(point, press)}
    </td>
    <td class="figure">${formatReading(point, press)}</td>
    <td class="figure ${result}">${result && press.t(`checklist.${result}`)}</td>
  </tr>`;
};

export const renderChecklists = ({ itemId, checklists = [] }, press) =>
  checklists.map(
    ({ name, points }) =>
      html`<table class="checklist">
        <thead>
          <tr>
            <th colspan="3">${typed(name)}</th>
          </tr>
        </thead>
        ${points.map((point) => renderPoint(point, itemId, press))}
      </table>`,
  );

export const renderRecommendations = ({ equipment }, press) => {
  const entries = listRecommendations(equipment).map(
    ({ piece, point }) =>
      html`<div class="card recommendation whole">
        <p>
          ${joinDetails(html`<b>${typed(point.label)}</b>`, formatReading(point, press), typed(piece.name))}
        </p>
        <p>${typed(describeRecommendation(point, press))}</p>
      </div>`,
  );
  return entries.length > 0 && entries;
};
