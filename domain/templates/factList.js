import { html } from "./html.js";
import { typed } from "./page.js";

const fact = ({ label, value, detail, source, code }) =>
  html`<div>
    <dt>${label}</dt>
    <dd><bdi dir="${code ? "ltr" : "auto"}">${value}</bdi></dd>
    ${detail && html`<dd class="detail">${typed(detail)}</dd>`}
    ${source && html`<dd class="detail source">${source}</dd>`}
  </div>`;

export const factList = (facts) => facts.length > 0 && html`<dl>${facts.map(fact)}</dl>`;
