import { selectId, selectItemId } from "../support/endpointInputs.js";

const buildInput = ({ item, warranty }) => ({
  itemId: item.id,
  warrantyId: warranty.id,
  fault: "No heat",
  faultDate: "2027-01-07",
});

const build = async (world) => ({
  claim: await world.account.create("/claims", buildInput(world)),
});

const selectPhoto = ({ claim, mediaKey }) => ({ id: claim.id, mediaKey });

const endpoints = [
  ["GET /claims", null, selectItemId],
  ["GET /claims/:id", null, selectId("claim")],
  ["GET /claims/:id/pdf", null, selectId("claim")],
  ["POST /claims", "addClaim", (world) => ({ ...buildInput(world), photoKeys: [world.looseKey] })],
  [
    "PATCH /claims/:id",
    "editClaim",
    ({ claim, warranty }) => ({ id: claim.id, warrantyId: warranty.id }),
  ],
  ["POST /claims/:id/add-photo", "addClaimPhoto", selectPhoto],
  ["POST /claims/:id/remove-photo", "removeClaimPhoto", selectPhoto],
  ["DELETE /claims/:id", "deleteClaim", selectId("claim")],
];

const screens = { "owner@tendbook.test": ["claims/{claims}", "edit/claim?id={claims}"] };

export default { build, endpoints, screens };
