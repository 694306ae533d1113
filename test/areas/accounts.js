import { getEmptyInput } from "../support/endpointInputs.js";

const endpoints = [
  ["GET /health", null, getEmptyInput],
  ["POST /auth/code", null, getEmptyInput],
  ["POST /auth/verify", null, getEmptyInput],
  ["POST /auth/sign-out", null, getEmptyInput],
  ["GET /account", null, getEmptyInput],
  ["PATCH /account", "editProfile", getEmptyInput],
  ["POST /account/email/codes", null, getEmptyInput],
  ["POST /account/email", null, getEmptyInput],
  ["POST /account/deletion-code", null, getEmptyInput],
  ["GET /public/accounts/:id", null, getEmptyInput],
  ["DELETE /account", null, getEmptyInput],
];

const screens = { "owner@tendbook.test": ["more", "settings", "change-email", "delete-account"] };

export default { endpoints, screens };
