import { selectId } from "../support/endpointInputs.js";

const name = "Harbor Plumbing";

const build = async ({ account, home }) => ({
  contact: await account.create("/contacts", { propertyId: home.id, name }),
});

const endpoints = [
  ["GET /contacts", null, ({ home }) => ({ propertyId: home.id })],
  ["GET /contacts/:id", null, selectId("contact")],
  ["POST /contacts", "addContact", ({ home }) => ({ propertyId: home.id, name })],
  ["POST /contacts", "addContact", ({ business }) => ({ businessId: business.id, name })],
  ["PATCH /contacts/:id", "editContact", selectId("contact")],
  ["DELETE /contacts/:id", "deleteContact", selectId("contact")],
];

const screens = {
  "owner@tendbook.test": [
    "workspaces/{properties}/contacts",
    "contacts/{contacts:Harbor Plumbing}",
    "edit/contact?id={contacts}",
  ],
};

export default { build, endpoints, screens };
