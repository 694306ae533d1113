import { getEmptyInput, selectId } from "../support/endpointInputs.js";

const build = async ({ account }) => ({
  home: await account.create("/properties", { name: "Alder Street" }),
});

const endpoints = [
  ["GET /properties", null, getEmptyInput],
  ["GET /properties/:id", null, selectId("home")],
  ["POST /properties", "addProperty", ({ home }) => ({ id: home.id, name: "Mine now" })],
  ["PATCH /properties/:id", "editProperty", selectId("home")],
  ["DELETE /properties/:id", "deleteProperty", selectId("home")],
];

const screens = { "owner@tendbook.test": ["", "properties/{properties}", "edit/property"] };

export default { build, endpoints, screens };
