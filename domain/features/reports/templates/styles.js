import { LIGHT } from "../../../templates/brand.js";
import { html } from "../../../templates/html.js";

export const REPORT_STYLES = html`<style>
  header {
    display: flex;
    gap: 14pt;
    margin-bottom: 12pt;
    padding-bottom: 12pt;
    border-bottom: 2.5pt solid ${LIGHT.fill};
  }
  header img {
    align-self: start;
    max-width: 36mm;
    max-height: 22mm;
    border-radius: 6pt;
  }
  header h1 {
    font-size: 17pt;
  }
  .firm {
    flex: 1;
    min-width: 0;
  }
  .number {
    color: ${LIGHT.onTint};
    font-size: 20pt;
    font-weight: 700;
    line-height: 1.25;
  }
  .label {
    color: ${LIGHT.muted};
    font-size: 8pt;
  }
  .piece + .piece,
  .recommendation + .recommendation {
    margin-top: 6pt;
  }
  .piece > * + * {
    margin-top: 4pt;
  }
  .piece ul {
    padding-inline-start: 12pt;
  }
  .checklist td {
    padding-block: 2.5pt;
  }
  .checklist td:first-child {
    width: 100%;
  }
  .checklist .photos img {
    height: 28mm;
  }
  .pass {
    color: ${LIGHT.success};
  }
  .fail {
    color: ${LIGHT.danger};
    font-weight: 700;
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    gap: 2pt 20pt;
  }
  .wide {
    width: 100%;
  }
  .tight {
    white-space: nowrap;
  }
  /* No break-before: avoid here. After a multi-page table, Chromium would split this block. */
  .closing {
    margin-top: 10pt;
    align-items: start;
  }
  .sums th {
    font-weight: 400;
  }
  .sums td {
    border: 0;
  }
  .sums .total > * {
    padding-block: 7pt;
    background: ${LIGHT.tint};
    color: ${LIGHT.onTint};
    font-size: 13pt;
    font-weight: 700;
  }
  .sums .balance > * {
    font-size: 11pt;
    font-weight: 700;
  }
  .terms {
    margin-top: 8pt;
  }
  .mark {
    padding: 1pt 6pt;
    border-radius: 8pt;
    background: ${LIGHT.warningTint};
    white-space: nowrap;
  }
  .mark,
  .caveat {
    color: ${LIGHT.warning};
    font-size: 8pt;
    font-weight: 700;
  }
  .caption {
    margin-top: 6pt;
    break-after: avoid;
  }
  .removed {
    padding-inline-start: 12pt;
  }
  .replacement {
    margin-bottom: 12pt;
    background: ${LIGHT.tint};
    color: ${LIGHT.onTint};
  }
  .voided {
    margin-bottom: 12pt;
    border-color: ${LIGHT.danger};
    background: ${LIGHT.dangerTint};
    color: ${LIGHT.danger};
    font-weight: 700;
  }
  .stamp {
    position: fixed;
    top: 36%;
    left: 10%;
    width: 80%;
    color: ${LIGHT.danger};
    font-size: 120pt;
    font-weight: 700;
    text-align: center;
    opacity: 0.13;
    transform: rotate(-24deg);
  }
</style>`;
