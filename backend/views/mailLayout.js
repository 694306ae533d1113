import { PDF } from "@tendbook/domain/features/media/files.js";
import { removeIsolates } from "@tendbook/domain/templates/bidi.js";
import { LIGHT } from "@tendbook/domain/templates/brand.js";
import { directionOf } from "@tendbook/domain/templates/format.js";
import { html } from "@tendbook/domain/templates/html.js";

// Mail programs drop style sheets, so every style is inline.
const STYLES = {
  page: `margin:0;padding:24px 16px;background:${LIGHT.page};color:${LIGHT.text};font:17px/1.5 system-ui,sans-serif`,
  card: `max-width:520px;margin:auto;padding:28px;background:${LIGHT.card};border:1px solid ${LIGHT.edge};border-radius:24px;overflow-wrap:break-word;word-break:break-word`,
  brand: `margin:0;color:${LIGHT.link};font-size:22px;font-weight:900`,
  heading: "margin:16px 0;font-size:26px;line-height:1.25;font-weight:900",
  button: `display:inline-block;padding:14px 24px;border-radius:20px;background:${LIGHT.fill};color:${LIGHT.onFill};font-weight:700;text-decoration:none`,
  footer: `color:${LIGHT.muted};font-size:14px`,
};

const link = (style, target) =>
  target && html`<p><a href="${target.url}" style="${style}">${target.label}</a></p>`;

const asText = (paragraph) =>
  paragraph.title ? `${paragraph.title}\n${paragraph.body}` : paragraph;

const asHtml = (paragraph) =>
  paragraph.title
    ? html`<p><b>${paragraph.title}</b><br />${paragraph.body}</p>`
    : html`<p style="white-space:pre-line">${paragraph}</p>`;

/**
 * A branded mail as `{ subject, text, html }`. A paragraph is text, or `{ title, body }`.
 * `action` and `footer` are `{ label, url }` links. Replies go to `firm`, if it has an address.
 * `pdf` is an attachment, as `{ name, bytes }`.
 */
export const mailLayout = ({
  language,
  subject,
  heading = subject,
  paragraphs,
  action,
  footer,
  firm,
  pdf,
}) => {
  const links = [action, footer].filter(Boolean).map(({ label, url }) => `${label}: ${url}`);
  const page = html`<!doctype html>
    <html lang="${language}" dir="${directionOf(language)}">
      <body style="${STYLES.page}">
        <div style="${STYLES.card}">
          <p style="${STYLES.brand}">Tendbook</p>
          <h1 style="${STYLES.heading}">${heading}</h1>
          ${paragraphs.map(asHtml)} ${link(STYLES.button, action)} ${link(STYLES.footer, footer)}
        </div>
      </body>
    </html>`;
  return {
    subject: removeIsolates(subject),
    text: [heading, ...paragraphs.map(asText), ...links].join("\n\n"),
    html: String(page),
    ...(firm?.email && { replyTo: { name: firm.name, address: firm.email } }),
    ...(pdf && { attachments: [{ filename: pdf.name, contentType: PDF, content: pdf.bytes }] }),
  };
};

/** With these, a mail program offers a button that posts to `url` (RFC 8058). */
export const buildUnsubscribeHeaders = (url) => ({
  "List-Unsubscribe": `<${url}>`,
  "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
});
