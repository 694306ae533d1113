import { LIGHT } from "@tendbook/domain/templates/brand.js";
import { html } from "@tendbook/domain/templates/html.js";
import express from "express";

const letter = ({ to, subject, text, attachments = [] }, index) =>
  html`<article
    style="margin:16px 0;padding:4px 20px;border:1px solid ${LIGHT.edge};border-radius:20px;background:${LIGHT.card}"
  >
    <h2 dir="auto">${subject}</h2>
    <p>To ${to}</p>
    <p dir="auto" style="white-space:pre-wrap;color:${LIGHT.muted}">${text}</p>
    ${attachments.map(({ filename }, file) => html`<p><a href="/mailbox/${index}/${file}">${filename}</a></p>`)}
  </article>`;

const page = (mails) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <meta http-equiv="refresh" content="3" />
        <title>Tendbook dev mailbox</title>
      </head>
      <body
        style="max-width:640px;margin:auto;padding:16px;font-family:system-ui;background:${LIGHT.page};color:${LIGHT.text}"
      >
        <h1>Dev mailbox</h1>
        ${mails.length ? mails.map(letter).reverse() : html`<p>No mail yet. Ask for a code in the app.</p>`}
      </body>
    </html>`;

/** A mailer that sends nothing, and the page at /mailbox that shows what it was given. */
export const createMailbox = () => {
  const mails = [];
  const routes = express.Router();
  routes.get("/mailbox", (req, res) => res.send(String(page(mails))));
  routes.get("/mailbox/:mail/:file", (req, res) => {
    const file = mails[req.params.mail]?.attachments?.[req.params.file];
    if (file) res.attachment(file.filename).send(file.content);
    else res.sendStatus(404);
  });

  const send = async (mail) => {
    // As a mail server would, so that a failed send can be tried out.
    if (mail.to.endsWith(".invalid")) {
      const response = "550 5.1.2 That domain does not exist";
      throw Object.assign(new Error(response), { command: "RCPT TO", response });
    }
    mails.push(mail);
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
  };
  return { mailer: { send, verify: async () => {} }, routes };
};
