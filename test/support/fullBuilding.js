import { newId } from "@tendbook/domain/utils/ids.js";
import { newEmail } from "./account.js";
import { tenantOf } from "./rental.js";

const createCommand = (name, input) => ({ name, input: { id: newId(), ...input } });

const buildSharedItems = (count, place) =>
  Array.from({ length: count }).flatMap(() => {
    const item = createCommand("addItem", { ...place, name: "Boiler", sharedWithTenant: true });
    const task = { itemId: item.input.id, title: "Service", intervalDays: 365 };
    return [item, createCommand("addTask", task)];
  });

/**
 * Returns the `commands` that give a building shared equipment and `unitCount` units, which each
 * have their own. All but those of `vacantUnitIds` have a tenant invited.
 */
export const buildFullBuilding = (propertyId, { unitCount, vacantCount, itemCount }) => {
  const units = Array.from({ length: unitCount }, (_, index) =>
    createCommand("addUnit", { propertyId, label: String(index + 1) }),
  );
  const unitIds = units.map(({ input }) => input.id);
  const inviteTenant = (id) =>
    createCommand("invite", { ...tenantOf({ id }), inviteEmail: newEmail() });
  return {
    vacantUnitIds: unitIds.slice(0, vacantCount),
    commands: [
      ...buildSharedItems(itemCount, { propertyId }),
      ...units,
      ...unitIds.flatMap((unitId) => buildSharedItems(itemCount, { propertyId, unitId })),
      ...unitIds.slice(vacantCount).map(inviteTenant),
    ],
  };
};
