import { DARK, LIGHT } from "@tendbook/domain/templates/brand.js";
import { html } from "@tendbook/domain/templates/html.js";

const variables = (palette) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(";");

const COLORS = html`<style>
  :root { ${variables(LIGHT)}; }
  @media screen and (prefers-color-scheme: dark) {
    :root { ${variables(DARK)}; color-scheme: dark; }
  }
</style>`;

const LAYOUT = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    max-width: 760px;
    margin: auto;
    padding: 20px 16px 40px;
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-bottom: 20px;
    color: var(--link);
    font-size: 1.375rem;
    font-weight: 900;
  }
  header img {
    max-width: 40%;
    max-height: 56px;
    padding: 4px;
    border-radius: 12px;
    background: ${LIGHT.card};
  }
  [role="alert"]:not(:empty) {
    margin-bottom: 16px;
    padding: 12px 16px;
    border-radius: 20px;
    background: var(--dangerTint);
    color: var(--danger);
    font-weight: 700;
  }
  h1,
  h2 {
    font-weight: 900;
    line-height: 1.25;
  }
  h1 {
    margin-bottom: 4px;
    font-size: 1.75rem;
  }
  h2 {
    font-size: 1.375rem;
  }
  h2 + p {
    margin-top: 4px;
  }
  p,
  dt,
  .source {
    color: var(--muted);
  }
  article {
    margin-top: 16px;
    padding: 20px;
    border: 1px solid var(--edge);
    border-radius: 26px;
    background: var(--card);
    box-shadow: 0 8px 24px rgb(91 33 182 / 8%);
    break-inside: avoid;
  }
  dl {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(13rem, 1fr));
    gap: 12px 16px;
    margin-top: 14px;
  }
  h2 + dl {
    display: flex;
    flex-wrap: wrap;
  }
  h2 + dl > div {
    min-width: min(100%, 8rem);
  }
  dl + dl {
    padding: 14px 16px;
    border-radius: 20px;
    background: var(--tint);
  }
  dt,
  .source,
  footer {
    font-size: 0.875rem;
  }
  dd {
    font-weight: 700;
  }
  dd.detail {
    font-weight: 400;
  }
  bdi[dir="ltr"] {
    color: var(--onTint);
    -webkit-user-select: all;
    user-select: all;
  }
  footer {
    margin-top: 20px;
  }
  @page {
    margin: 14mm;
  }
  @media print {
    html {
      font-size: 10pt;
    }
    body {
      max-width: none;
      padding: 0 1px;
      background: none;
    }
    article {
      box-shadow: none;
    }
    dl + dl {
      padding: 12px 0 0;
      border-top: 1px solid var(--edge);
      border-radius: 0;
      background: none;
    }
  }
</style>`;

const LINKS = html`<style>
  a {
    color: var(--link);
    font-weight: 700;
  }
  footer a {
    display: inline-block;
    padding: 12px 4px;
  }
  aside {
    margin-top: 24px;
    text-align: center;
  }
  aside a {
    display: block;
    padding: 12px;
  }
  .button {
    display: inline-block;
    margin-top: 12px;
    padding: 16px 24px;
    border: 0;
    border-radius: 20px;
    background: var(--fill);
    color: var(--onFill);
    font: inherit;
    font-weight: 700;
    text-decoration: none;
    cursor: pointer;
  }
  @media (pointer: coarse) {
    aside .mouse-only {
      display: none;
    }
  }
  @media not all and (pointer: coarse) {
    aside .touch-only {
      display: none;
    }
  }
  @media print {
    aside,
    footer a {
      display: none;
    }
  }
</style>`;

export const SHARE_STYLES = [COLORS, LAYOUT, LINKS];
