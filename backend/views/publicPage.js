import { directionOf } from "@tendbook/domain/templates/format.js";
import { html } from "@tendbook/domain/templates/html.js";
import { SHARE_STYLES } from "./shareStyles.js";

const LOGO = html`<svg viewBox="0 0 100 100" width="36" height="36" aria-hidden="true">
  <rect width="100" height="100" rx="24" fill="#7C3AED" />
  <path
    fill="#FFF"
    d="M45.6 19.7a7 7 0 0 1 8.8 0l22 17.6A7 7 0 0 1 79 42.8V73a7 7 0 0 1-7 7H28a7 7 0 0 1-7-7V42.8a7 7 0 0 1 2.6-5.5z"
  />
  <path fill="#EC4899" d="M58 72h12v17l-6-4.5-6 4.5z" />
  <path
    fill="none"
    stroke="#7C3AED"
    stroke-width="7"
    stroke-linecap="round"
    stroke-linejoin="round"
    d="M37 53l9 9 17-18"
  />
</svg>`;

/** The frame of every page that opens without signing in. `header` replaces the brand. */
export const renderPublicPage = (language, title, content, { header, head } = {}) =>
  String(
    html`<!doctype html>
      <html lang="${language}" dir="${directionOf(language)}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex, nofollow" />
          <meta name="format-detection" content="telephone=no" />
          <link rel="icon" href="data:," />
          <title>${title}</title>
          ${SHARE_STYLES} ${head}
        </head>
        <body>
          <header>${header ?? html`${LOGO} Tendbook`}</header>
          ${content}
        </body>
      </html>`,
  );
