import { addContactsAndClaim } from "./contacts.js";
import { addOldEquipment } from "./oldEquipment.js";
import { drawLeaflet, drawSlip } from "./papers.js";
import { addPropertyRecords } from "./propertyRecords.js";
import { addUnfiledPapers } from "./unfiledPapers.js";

const addHeater = async ({ run, day, upload }, propertyId) => {
  const { id: itemId } = await run("addItem", {
    propertyId,
    name: "Water heater",
    type: "tank_heater",
    brand: "Bradford White",
    model: "RG240T6-1NAWW",
    serial: "WK45581937",
    room: "Garage",
    installDate: day(-2170),
    price: "1240",
    notes: "The shut-off valve is behind the shelf, on the left.",
  });
  const receipt = await drawSlip([
    "HARBOR PLUMBING",
    "40 gal heater    980.00",
    "Installation     260.00",
    "TOTAL           1240.00",
  ]);
  const { id: documentId } = await run("addDocument", {
    itemId,
    type: "receipt",
    mediaKey: await upload("Harbor Plumbing receipt.jpg", receipt),
  });
  const manual = await upload("Owner's manual.pdf", drawLeaflet("Water heater: care and safety"));
  await run("addDocument", { itemId, type: "manual", mediaKey: manual });
  const warranty = await run("addWarranty", {
    itemId,
    provider: "Bradford White",
    startDate: day(-2170),
    endDate: day(21),
    documentId,
  });
  await addContactsAndClaim({ run, day }, propertyId, warranty);
  const flush = await run("addTask", { itemId, title: "Flush the tank", intervalDays: 365 });
  await run("logService", { itemId, taskId: flush.id, date: day(-377), summary: "Flush the tank" });
  await run("logService", {
    itemId,
    date: day(-190),
    summary: "Replaced the thermocouple",
    cost: "185",
    provider: "Harbor Plumbing",
  });
};

const addFurnace = async ({ run, day }, propertyId) => {
  const { id: itemId } = await run("addItem", {
    propertyId,
    name: "Furnace",
    type: "furnace",
    brand: "Carrier",
    model: "59SC5B060E17",
    serial: "3821A47102",
    room: "Basement",
    installDate: day(-1860),
    price: "4350",
  });
  await run("addWarranty", {
    itemId,
    provider: "Carrier (parts)",
    startDate: day(-1860),
    endDate: day(1792),
  });
  const filter = await run("addTask", {
    itemId,
    title: "Replace filter",
    intervalDays: 90,
    supplies: "16 × 25 × 1, MERV 11",
  });
  for (const offset of [-268, -177, -86]) {
    await run("logService", {
      itemId,
      taskId: filter.id,
      date: day(offset),
      summary: "Replace filter",
      cost: "18.99",
    });
  }
  await run("addTask", {
    itemId,
    title: "Professional check-up",
    intervalMonths: 12,
    nextDueDate: day(240),
  });
  await run("addItemDetail", {
    itemId,
    kind: "supply",
    label: "Thermostat batteries",
    value: "2 × AA",
  });
  await run("addItemDetail", {
    itemId,
    kind: "detail",
    label: "Breaker",
    value: "14, in the garage panel",
  });
  return itemId;
};

const OTHERS = [
  {
    name: "Kitchen fridge",
    type: "refrigerator",
    brand: "LG",
    model: "LRFXS2503S",
    serial: "304KRBY5T118",
    room: "Kitchen",
    age: 640,
    task: ["Replace water filter", 180, 17],
  },
  {
    name: "Dishwasher",
    type: "dishwasher",
    brand: "Bosch",
    model: "SHP65CM5N/01",
    serial: "FD040512345",
    room: "Kitchen",
    age: 210,
    task: ["Clean filter", 30, -3],
  },
  {
    name: "Washer",
    type: "washer",
    brand: "Whirlpool",
    model: "WTW5100HW0",
    serial: "CX1234567",
    room: "Laundry",
    age: 1500,
    task: ["Replace inlet hoses", 1825, 325],
  },
  {
    name: "Dryer",
    type: "dryer",
    brand: "Whirlpool",
    model: "WED5100HW2",
    serial: "MX2209184",
    room: "Laundry",
    age: 1500,
    task: ["Clean vent pipe", 365, 75],
  },
  {
    name: "Hall smoke alarm",
    type: "smoke_alarm",
    brand: "Kidde",
    model: "P4010ACS",
    room: "Hall",
    age: 900,
    task: ["Test the alarm", 30, 9],
  },
];

const seed = async ([maya, sam]) => {
  const home = await maya.run("addProperty", {
    name: "Alder Street",
    address: "418 Alder Street, Portland",
  });
  await maya.admit(sam, { scopeType: "property", scopeId: home.id, role: "owner" });
  await addHeater(maya, home.id);
  await addPropertyRecords(maya, sam, home.id);
  await addUnfiledPapers(maya);
  await addOldEquipment(maya, home.id);
  await maya.share([await addFurnace(maya, home.id)]);
  for (const {
    age,
    task: [title, intervalDays, due],
    ...item
  } of OTHERS) {
    const { id: itemId } = await sam.run("addItem", {
      ...item,
      propertyId: home.id,
      purchaseDate: sam.day(-age),
    });
    await sam.run("addTask", { itemId, title, intervalDays, nextDueDate: sam.day(due) });
  }
};

export default {
  logins: [
    { email: "owner@tendbook.test", displayName: "Maya Okafor", about: "a homeowner" },
    { email: "partner@tendbook.test", displayName: "Sam Okafor", about: "her co-owner" },
  ],
  seed,
};
