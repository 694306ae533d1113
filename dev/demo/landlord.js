import { readUnitLabels } from "@tendbook/domain/features/rentals/units.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { drawLeaflet } from "./papers.js";
import { moveIn, moveOut } from "./turnover.js";

const BUILDINGS = [
  { name: "Maple Court", address: "40 Maple Street, Portland", units: "101–112" },
  { name: "Birch House", address: "7 Birch Lane, Portland", units: "1A–1D, 2A–2D" },
  { name: "Canal Lofts", address: "215 Canal Road, Portland", units: "1–4" },
];

const IN_EACH_UNIT = [
  {
    name: "Dishwasher",
    type: "dishwasher",
    brand: "GE",
    model: "GDF550PSRSS",
    room: "Kitchen",
    price: "549.00",
    sharedWithTenant: true,
    task: ["Clean filter", 180, 45],
  },
  {
    name: "Smoke alarm",
    type: "smoke_alarm",
    brand: "Kidde",
    model: "P4010ACS",
    room: "Hall",
    sharedWithTenant: true,
    task: ["Change the battery", 365, 80],
  },
  {
    name: "Water heater",
    type: "tank_heater",
    brand: "Rheem",
    model: "XE40M06ST45U1",
    room: "Closet",
    price: "620.00",
    task: ["Flush the tank", 365, 150],
  },
];

const addBuilding = async ({ run, day }, { units: range, ...fields }, index) => {
  const { id: propertyId } = await run("addProperty", {
    ...fields,
    kind: "rental",
    emergencyPhone: "(503) 555-0142",
  });
  const { id: itemId } = await run("addItem", {
    propertyId,
    name: "Boiler",
    type: "boiler",
    brand: "Weil-McLain",
    model: "EVG 299",
    room: "Basement",
    installDate: day(-2400 - 900 * index),
    price: "9800.00",
    sharedWithTenant: true,
  });
  await run("addTask", {
    itemId,
    title: "Yearly check-up",
    intervalDays: 365,
    nextDueDate: day(12 * index - 4),
  });
  const units = [];
  for (const label of readUnitLabels(range).labels)
    units.push(await run("addUnit", { propertyId, label }));
  return units;
};

/** Equips one unit, copies that to the others, and returns its dishwasher with its `taskId`. */
const equip = async ({ run, day, upload }, [first, ...others]) => {
  const items = [];
  for (const {
    task: [title, intervalDays, due],
    ...fields
  } of IN_EACH_UNIT) {
    const item = await run("addItem", {
      ...fields,
      propertyId: first.propertyId,
      unitId: first.id,
      installDate: day(-1100),
    });
    const task = await run("addTask", {
      itemId: item.id,
      title,
      intervalDays,
      nextDueDate: day(due),
    });
    items.push({ ...item, taskId: task.id });
  }
  const itemId = items[0].id;
  const mediaKey = await upload("Dishwasher manual.pdf", drawLeaflet("Dishwasher manual"));
  await run("addDocument", { itemId, type: "manual", mediaKey });
  await run("logService", {
    itemId,
    date: day(-260),
    summary: "Replaced the door seal",
    cost: "85.00",
  });
  await run("copyEquipment", { id: first.id, unitIds: others.map(({ id }) => id) });
  return items[0];
};

const seed = async ([landlord, tenant, leaver, handyman]) => {
  const units = [];
  for (const [index, building] of BUILDINGS.entries())
    units.push(...(await addBuilding(landlord, building, index)));
  const dishwasher = await equip(landlord, units);
  const scopeIds = unique(units.map(({ propertyId }) => propertyId));
  await landlord.admit(handyman, { scopeType: "property", scopeIds, role: "maintainer" });

  const home = await tenant.run("addProperty", {
    name: "My apartment",
    address: BUILDINGS[0].address,
    rented: true,
  });
  await tenant.run("addItem", {
    propertyId: home.id,
    name: "Microwave",
    type: "microwave",
    brand: "Panasonic",
    model: "NN-SN686S",
    room: "Kitchen",
    purchaseDate: tenant.day(-190),
  });
  await moveIn(landlord, tenant, units[0], -200);
  const { id: problemId } = await tenant.run("reportProblem", {
    unitId: units[0].id,
    itemId: dishwasher.id,
    description: "The dishwasher does not drain, and water stays in the bottom.",
    urgency: "urgent",
  });
  await landlord.run("replyToProblem", {
    problemId,
    text: "Sorry about that. Please leave it off until Hal has seen it.",
  });
  await handyman.run("planProblemVisit", {
    id: problemId,
    scheduledAt: new Date(`${handyman.day(1)}T10:00`).toISOString(),
  });
  await tenant.run("reportTaskDone", { taskId: dishwasher.taskId, date: tenant.day(-1) });
  await moveIn(landlord, leaver, units[1], -730);
  await moveOut(landlord, units[1]);
};

export default {
  logins: [
    {
      email: "landlord@tendbook.test",
      displayName: "Lena Fischer",
      about: "a landlord with 24 units",
    },
    { email: "tenant@tendbook.test", displayName: "Tomás Rivera", about: "her tenant" },
    {
      email: "neighbour@tendbook.test",
      displayName: "Noor Haddad",
      about: "a tenant who is moving out",
    },
    { email: "handyman@tendbook.test", displayName: "Hal Brooks", about: "her maintainer" },
  ],
  seed,
};
