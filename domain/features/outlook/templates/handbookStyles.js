import { LIGHT } from "../../../templates/brand.js";
import { html } from "../../../templates/html.js";

export const HANDBOOK_STYLES = html`<style>
  header {
    padding: 18pt;
    border-radius: 14pt;
    background: ${LIGHT.tint};
  }
  header h1 {
    font-size: 26pt;
  }
  header dl {
    margin-top: 12pt;
  }
  .kicker {
    color: ${LIGHT.onTint};
    font-size: 11pt;
    font-weight: 700;
  }
  .source {
    margin-top: 8pt;
    font-size: 8.5pt;
  }
  article {
    margin-top: 10pt;
    box-decoration-break: clone;
    break-inside: avoid;
  }
  article h3 {
    font-size: 13pt;
  }
  article table {
    margin-top: 9pt;
  }
  article tr:last-child td {
    border: 0;
  }
  .columns > img {
    flex: none;
    width: 42mm;
    height: 36mm;
    border-radius: 6pt;
    background: ${LIGHT.page};
    object-fit: contain;
  }
  dl {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(36mm, 1fr));
    gap: 5pt 8pt;
    margin-top: 6pt;
  }
  dt {
    color: ${LIGHT.muted};
    font-size: 8pt;
  }
  dd {
    font-weight: 700;
  }
  dd.detail {
    font-weight: 400;
  }
  .narrow {
    width: 1%;
    white-space: nowrap;
  }
</style>`;
