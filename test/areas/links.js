import { LINKS } from "@tendbook/backend/services/links/registry.js";
import { selectId } from "../support/endpointInputs.js";

const build = async ({ account, job }, { parts }) => {
  const publicLink = await account.create(`/jobs/${job.id}/signing-link`);
  await parts.worker.runBackgroundJobs();
  return { publicLink };
};

/** The ids that a user's devices hold open nothing as tokens. */
const guessToken = ({ publicLink, mediaKey }) => ({ token: publicLink.id, key: mediaKey });

const listRoutes = ({ path, kind, submit, renderPdf }) =>
  [
    `GET ${path}`,
    kind && `GET ${path}/pictures/:key`,
    renderPdf && `GET ${path}/pdf`,
    submit && `POST ${path}`,
  ].filter(Boolean);

const endpoints = [
  ...LINKS.flatMap(listRoutes).map((route) => [route, null, guessToken]),
  ["GET /public/assets/:name", null, () => ({ name: "signing.js" })],
  ["GET /public-links", null, ({ job }) => ({ jobId: job.id })],
  ["GET /public-links/:id", null, selectId("publicLink")],
  ["POST /public-links/:id/url", null, selectId("publicLink")],
  ["DELETE /public-links/:id", "revokePublicLink", selectId("publicLink")],
  ["POST /jobs/:id/signing-link", null, selectId("job")],
  [null, "sendSigningLink", ({ job }) => ({ jobId: job.id })],
];

export default { build, endpoints };
