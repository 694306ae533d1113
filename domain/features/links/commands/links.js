import { defineUpdateCommand } from "../../../commands/define.js";
import { revokeLink } from "../publicLinks.js";

export const revokePublicLink = defineUpdateCommand({
  table: "publicLinks",
  capability: "share",
  run: revokeLink,
});
