// Makes each kind of copy through its route. A copier stores filled `records`, and returns those
// that are offered to the copy, and a function that makes the copy and returns a row of its scope.
import { belongsToItem } from "@tendbook/domain/features/equipment/recordParent.js";
import { exportOf, restoreTo } from "../support/exports.js";
import { newFirm } from "../support/firm.js";
import { consentToAll } from "./declarations.js";
import {
  createFilledFirm,
  createFilledHome,
  createFilledItems,
  ITEM_TABLES,
} from "./filledRecords.js";

/** Returns the first item of `records`, and the rows that belong to it. */
const selectItemRecords = (records) => ({
  ...Object.fromEntries(
    ITEM_TABLES.map((table) => [table, (records[table] ?? []).filter(belongsToItem)]),
  ),
  items: records.items.slice(0, 1),
});

const sellHome = async (server, owner, records, extras) => {
  const buyer = await server.signIn();
  const { id } = await owner.create("/handovers", {
    propertyId: records.properties[0].id,
    itemIds: records.items.map((item) => item.id),
    buyerEmail: buyer.user.email,
    extras,
    disclosures: consentToAll(records),
  });
  return buyer.create(`/handovers/${id}/accept`);
};

const restore = async (server, owner, { source }) => {
  const records = await (source === "firm" ? createFilledFirm : createFilledHome)(server, owner);
  const { bytes } = await exportOf(owner);
  const copy = async () => {
    const account = await server.signIn();
    await restoreTo(account, bytes).expect(200);
    return (await account.list("/properties"))[0];
  };
  return { records, copy };
};

const handover = async (server, owner, { extras }) => {
  const records = await createFilledHome(server, owner);
  return { records, copy: () => sellHome(server, owner, records, extras) };
};

const move = async (server, owner) => {
  const records = await createFilledHome(server, owner);
  await sellHome(server, owner, records, []);
  const { id: propertyId } = await owner.create("/properties", { name: "Next home" });
  const copy = () => owner.create(`/items/${records.items[0].id}/copy`, { propertyId });
  return { records: selectItemRecords(records), copy };
};

const unitCopy = async (server, owner) => {
  const records = await createFilledHome(server, owner);
  const [{ id, propertyId }] = records.units;
  const target = await owner.create("/units", { propertyId, label: "Next door" });
  const copy = () => owner.create(`/units/${id}/copy-equipment`, { unitIds: [target.id] });
  return { records: selectItemRecords(records), copy };
};

const replacement = async (server, owner) => {
  const records = await createFilledHome(server, owner);
  const copy = () => owner.create(`/items/${records.items[0].id}/replace`, { disclosures: [] });
  return { records: selectItemRecords(records), copy };
};

const delivery = async (server, customer) => {
  const firm = await newFirm(server, { customer: { email: customer.user.email } });
  const records = selectItemRecords(await createFilledItems(server, firm.admin, firm.site));
  await firm.step(await firm.jobAt("invoiced", { itemIds: [records.items[0].id] }), "report");
  await server.parts.worker.runBackgroundJobs();
  const [{ id }] = await customer.list("/deliveries");
  const { id: propertyId } = await customer.create("/properties", { name: "Home" });
  return {
    // A report has the longest warranty and the active tasks.
    records: {
      ...records,
      warranties: records.warranties.filter(({ lifetime }) => lifetime),
      tasks: records.tasks.filter(({ active }) => active),
    },
    copy: () =>
      customer
        .create(`/deliveries/${id}/claim`, { propertyId })
        .then(() => customer.read(`/properties/${propertyId}`)),
  };
};

export const COPIERS = { restore, handover, move, unitCopy, replacement, delivery };
