import { getEmptyInput } from "../support/endpointInputs.js";

const endpoints = [
  ["GET /.well-known/tendbook", null, getEmptyInput],
  ["GET /.well-known/apple-app-site-association", null, getEmptyInput],
  ["GET /.well-known/assetlinks.json", null, getEmptyInput],
  ["GET /privacy", null, getEmptyInput],
];

export default { endpoints };
