import { getEmptyInput } from "../support/endpointInputs.js";
import { makePhoto } from "../support/files.js";

const build = async ({ account }) => ({
  mediaKey: await account.upload(await makePhoto()),
  looseKey: await account.upload(await makePhoto()),
});

const endpoints = [
  ["POST /media", null, getEmptyInput],
  ["GET /media/:key", null, ({ mediaKey }) => ({ key: mediaKey })],
  ["GET /media/:key", null, ({ looseKey }) => ({ key: looseKey })],
  ["GET /media/:key/text", null, ({ mediaKey }) => ({ key: mediaKey })],
  ["POST /media/texts", null, ({ mediaKey }) => ({ mediaKeys: [mediaKey] })],
  ["GET /media/:key/thumbnail", null, ({ mediaKey }) => ({ key: mediaKey })],
];

export default { build, endpoints };
