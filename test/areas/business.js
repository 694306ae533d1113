import { nothing, the } from "./household.js";

const build = async ({ account }) => ({
  business: await account.create("/businesses", { name: "Harbor Heating" }),
});

const doors = [
  ["GET /businesses", null, nothing],
  ["GET /businesses/:id", null, the("business")],
  ["POST /businesses", "addBusiness", ({ business }) => ({ id: business.id, name: "Mine now" })],
];

export default { build, doors };
