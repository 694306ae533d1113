import { readSnapshot } from "../../database/reader.js";
import { renderTenancyEndMail } from "../../views/tenancyEndMail.js";
import { renderTenantLeftMail } from "../../views/tenantLeftMail.js";

export const composeTenancyEnd = ({ publicUrl }, { params: { scopeName }, language }) => ({
  message: renderTenancyEndMail({ scopeName, language, url: `${publicUrl}/app/` }),
});

export const composeTenantLeft = async ({ store, publicUrl }, { membershipId, language }) => {
  const [membership, tenancy] = await readSnapshot(store, async (db) => {
    const row = await db.get("memberships", membershipId);
    return row ? [row, await db.get("tenancies", row.tenancyId)] : [];
  });
  if (!membership) return null;
  const url = `${publicUrl}/app/units/${tenancy.unitId}`;
  return { message: renderTenantLeftMail({ membership, tenancy, language, url }) };
};
