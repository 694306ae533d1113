import { defineUpdateCommand } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { tenantPhotoRule } from "../entities/inspectionRules.js";
import { includesPhoto } from "../inspections.js";
import { partyTo } from "../parties.js";
import { reviseInspection } from "./revision.js";
import { loadUnlocked, saveInspection } from "./signing.js";

// A tenant's photos are kept apart from the rooms, so that no edit of a room can drop one.

const defineTenantPhotoCommand = (changePhotos) =>
  defineUpdateCommand({
    table: "inspections",
    capability: "signInspections",
    input: tenantPhotoRule,
    load: loadUnlocked,
    run: (ctx, row, { room, mediaKey }) => {
      if (partyTo(ctx.viewer, row) !== "tenant") throw refused("read_only");
      const tenantPhotos = changePhotos(row.tenantPhotos ?? [], { room, mediaKey });
      if (tenantPhotos.length > MAX_PHOTOS) throw refused(`too_many:${MAX_PHOTOS}`);
      return saveInspection(ctx, reviseInspection({ ...row, tenantPhotos }));
    },
  });

export const addTenantPhoto = defineTenantPhotoCommand((photos, photo) =>
  includesPhoto(photos, photo) ? photos : [...photos, photo],
);

export const removeTenantPhoto = defineTenantPhotoCommand((photos, photo) =>
  photos.filter((other) => !includesPhoto([photo], other)),
);
