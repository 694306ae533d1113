import { SIGNATURE_INK } from "@tendbook/domain/templates/brand.js";
import { html } from "@tendbook/domain/templates/html.js";

/** Lays out the markup of the PDF templates for a screen. */
const DOCUMENT = html`<style>
  .document {
    margin-top: 16px;
  }
  .document h2 {
    margin: 28px 0 10px;
    font-size: 1.125rem;
  }
  .document p,
  .document bdi[dir] {
    color: inherit;
  }
  .document .muted,
  .document .label {
    color: var(--muted);
  }
  bdi {
    white-space: pre-line;
  }
  .label {
    font-size: 0.875rem;
  }
  .card {
    padding: 14px 16px;
    border: 1px solid var(--edge);
    border-radius: 20px;
    background: var(--card);
  }
  .columns,
  .facts,
  .photos {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .facts {
    column-gap: 24px;
  }
  .columns > * {
    flex: 1 1 13rem;
    min-width: 0;
  }
  .document > .card + .card,
  .piece > * + *,
  .terms,
  .closing {
    margin-top: 8px;
  }
  .piece > dl {
    margin-top: 14px;
  }
  /* The place of the signature, which the form below takes. */
  .closing > .card {
    display: none;
  }
  .pass {
    color: var(--success);
  }
  .fail {
    color: var(--danger);
    font-weight: 700;
  }
  .photos img {
    max-width: 100%;
    height: 200px;
    border-radius: 16px;
    object-fit: contain;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 8px;
    text-align: start;
    vertical-align: top;
  }
  thead {
    color: var(--muted);
    font-size: 0.875rem;
  }
  tr {
    border-bottom: 1px solid var(--edge);
  }
  .figure {
    text-align: end;
  }
  .figure,
  .tight {
    white-space: nowrap;
  }
  .sums tr {
    border: 0;
  }
  .sums th {
    font-weight: 400;
  }
  .sums .total > * {
    background: var(--tint);
    color: var(--onTint);
    font-size: 1.25rem;
    font-weight: 900;
  }
  /* Five columns do not fit a phone, so a line reads as in the app: "Part · 2 × $15.00". */
  @media screen and (max-width: 560px) {
    .lines thead {
      display: none;
    }
    .lines tr {
      display: flex;
      flex-wrap: wrap;
      column-gap: 4px;
      padding: 8px;
    }
    .lines td {
      padding: 0;
      color: var(--muted);
    }
    .lines td:first-child,
    .lines td:last-child {
      flex-grow: 1;
      color: inherit;
      font-weight: 700;
    }
    .lines td:first-child {
      width: 100%;
    }
    .lines td:nth-child(2)::after {
      content: " ·";
    }
    .lines td:nth-child(3)::after {
      content: " ×";
    }
  }
</style>`;

const FORM = html`<style>
  .statement,
  label {
    display: block;
    color: var(--text);
    font-weight: 700;
  }
  label {
    margin-top: 16px;
  }
  input,
  textarea {
    display: block;
    width: 100%;
    margin-top: 6px;
    padding: 15px 16px;
    border: 1px solid var(--inputEdge);
    border-radius: 20px;
    background: var(--card);
    color: var(--text);
    font: inherit;
    font-weight: 400;
  }
  input:focus-visible,
  textarea:focus-visible {
    outline: 2px solid var(--link);
    outline-offset: -1px;
  }
  input[type="file"] {
    padding: 6px;
    color: var(--muted);
  }
  ::file-selector-button {
    margin-inline-end: 12px;
    padding: 10px 16px;
    border: 0;
    border-radius: 14px;
    background: var(--tint);
    color: var(--onTint);
    font: inherit;
    font-weight: 700;
  }
  form > .button {
    width: 100%;
  }
  .button:disabled {
    opacity: 0.6;
  }
  .button.tonal {
    background: var(--tint);
    color: var(--onTint);
  }
  .button.plain,
  summary {
    padding: 12px;
    background: none;
    color: var(--link);
    font-weight: 700;
    text-align: center;
    cursor: pointer;
  }
  summary {
    margin-top: 8px;
  }
  dialog[open] {
    display: flex;
    flex-direction: column;
    width: 100%;
    max-width: none;
    height: 100dvh;
    max-height: none;
    padding: 4px 16px 12px;
    border: 0;
    background: var(--page);
    color: inherit;
    overscroll-behavior: contain;
  }
  html:has(dialog[open]) {
    overflow: hidden;
  }
  .bar {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  .bar h2,
  .bar [name="confirm"] {
    flex: 1;
  }
  .bar .button {
    margin: 0;
  }
  .pad {
    position: relative;
    flex: 1;
    min-height: 120px;
    margin-block: 8px;
    overflow: hidden;
    border: 1px solid var(--inputEdge);
    border-radius: 20px;
    background: ${SIGNATURE_INK.backgroundColor};
  }
  canvas {
    position: absolute;
    width: 100%;
    height: 100%;
    cursor: crosshair;
  }
  @media print {
    article {
      display: none;
    }
  }
</style>`;

export const SIGNING_STYLES = [DOCUMENT, FORM];
