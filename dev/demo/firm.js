import { addPastTuneUps, fillFurnaceChecklist, FURNACE_ANSWERS } from "./checklists.js";
import { drawPng } from "./drawPng.js";
import { CUSTOMERS } from "./firmCustomers.js";
import { drawLeaflet, drawSlip } from "./papers.js";

const LOGO = `<rect width="240" height="240" rx="48" fill="#0F4C5C"/>
  <path d="M120 36c8 36 48 52 48 92a48 48 0 0 1-96 0c0-20 12-30 20-44 6 10 10 14 16 16 4-20 2-42 12-64z" fill="#FB8B24"/>
  <path d="M36 200q21-18 42 0t42 0t42 0t42 0" fill="none" stroke="#fff" stroke-width="10" stroke-linecap="round"/>`;

const SCRAWL = `<path d="M30 150C70 10 130 20 90 130s60-70 80-30 30 40 60-10 10 70 60 20 30-30 50 10 90-10 140-40"
  fill="none" stroke="#1F1633" stroke-width="5" stroke-linecap="round"/>`;

const part = (description, quantity, unitPrice) => ({
  kind: "part",
  description,
  quantity,
  unitPrice,
});
const hours = (quantity) => ({
  kind: "labour",
  description: "Service labour",
  quantity,
  unitPrice: "95",
});

const DONE = ["signJob", "completeJob"];
const SENT = [...DONE, "invoiceJob", "sendReport"];

/** `at` and `againAt` are `[days from today, time]`. A job with `lines` is started, and then takes its `steps`. */
const JOBS = [
  {
    customer: "dana",
    problem: "Thermostat keeps resetting",
    at: [0, "07:00"],
    summary: "Replaced the thermostat",
    lines: [part("Programmable thermostat", 1, "129"), hours(1)],
    steps: SENT,
  },
  {
    customer: "bakery",
    problem: "Water runs cold after a minute",
    at: [0, "08:30"],
    summary: "Descaled the heat exchanger and cleaned the inlet filter",
    lines: [part("Descaling solution", 2, "18.50"), hours(1.5)],
    steps: DONE,
  },
  {
    customer: "dana",
    problem: "No heat since last night",
    at: [0, "10:00"],
    summary: "Replaced the igniter and cleaned the flame sensor",
    lines: [part("Hot surface igniter", 1, "64.90"), hours(1.25)],
    notes: [
      { text: "The igniter was cracked. Three full heating cycles ran cleanly afterwards." },
      { text: "The basement light is out. Bring a lamp.", internal: true },
    ],
    answers: FURNACE_ANSWERS,
    photo: ["LENNOX", "MOD  ML180UH070", "SER  5919C20871"],
  },
  {
    customer: "priya",
    problem: "Sump pump hums but does not start",
    at: [0, "07:45"],
    summary: "Freed the float and replaced the check valve",
    lines: [part("Check valve", 1, "24.75"), hours(0.75), part("Returning customer", 1, "-10")],
    deposit: "40",
    steps: SENT,
  },
  { customer: "omar", problem: "Outdoor unit ices over", at: [0, "14:30"] },
  {
    customer: "ruth",
    problem: "Radiators upstairs stay cold",
    at: [2, "09:00"],
    againAt: [4, "13:00"],
  },
  {
    customer: "omar",
    problem: "Fit a smart thermostat",
    quotedLines: [part("Smart thermostat", 1, "219"), hours(1.5)],
  },
];

const addCustomer = async ({ run, day, upload }, businessId, { address, items, ...customer }) => {
  const { id: customerId } = await run("addCustomer", { ...customer, businessId });
  const { id: propertyId } = await run("addProperty", { customerId, name: "Main site", address });
  const itemIds = [];
  for (const {
    age,
    task: [title, intervalDays, due],
    ...item
  } of items) {
    const { id: itemId } = await run("addItem", { ...item, propertyId, installDate: day(-age) });
    const mediaKey = await upload(
      "Service manual.pdf",
      drawLeaflet(`${item.name}: service manual`),
    );
    await run("addDocument", { itemId, type: "manual", mediaKey });
    await run("addTask", { itemId, title, intervalDays, nextDueDate: day(due) });
    itemIds.push(itemId);
  }
  return { customerId, propertyId, itemIds: itemIds.slice(0, 1) };
};

const uploadSignature = async (upload) => upload("signature.png", await drawPng(520, 190, SCRAWL));

const work = async (
  { run, day, upload },
  { id, itemIds },
  { summary, lines, deposit, notes = [], photo, steps = [] },
) => {
  await run("startJob", { id });
  await run("recordWork", { id, itemId: itemIds[0], summary });
  for (const line of lines) await run("addJobLine", { ...line, jobId: id });
  if (deposit) await run("addPayment", { jobId: id, date: day(-2), amount: deposit });
  for (const note of notes) await run("addJobNote", { ...note, jobId: id });
  if (photo)
    await run("addJobPhoto", {
      id,
      mediaKey: await upload("Rating plate.jpg", await drawSlip(photo)),
    });
  if (!steps.length) return;
  const signatureKey = await uploadSignature(upload);
  for (const step of steps) await run(step, { id, signatureKey });
};

const sendQuote = async ({ run }, { id: jobId }, lines) => {
  for (const line of lines) await run("addJobLine", { ...line, jobId });
  const quote = await run("issueQuote", { jobId, note: "Includes setting it up on your phone." });
  await run("sendQuote", { quoteId: quote.id });
};

const seed = async ([owner, technician]) => {
  const business = await owner.run("addBusiness", {
    name: "Harbor Heating",
    country: "US",
    taxes: [{ name: "Sales tax", rate: "0.0825" }],
    paymentDays: 14,
    logoKey: await owner.upload("logo.png", await drawPng(240, 240, LOGO)),
    address: "300 Dock Street, Portland",
    phone: "(503) 555-0100",
    email: "office@tendbook.test",
    licenseNumber: "CCB 204817",
    taxNumber: "93-0000000",
    invoiceTerms: "Payable within 14 days.",
    workWarrantyMonths: 12,
  });
  await owner.admit(technician, {
    scopeType: "business",
    scopeId: business.id,
    role: "technician",
  });

  const places = {};
  for (const [name, customer] of Object.entries(CUSTOMERS)) {
    places[name] = await addCustomer(owner, business.id, customer);
  }
  const signatureKey = await uploadSignature(owner.upload);
  await addPastTuneUps(owner, { businessId: business.id, place: places.dana, signatureKey });
  const toInstant = ([offset, time]) => new Date(`${owner.day(offset)}T${time}`).toISOString();
  for (const { customer, problem, at, againAt, ...visit } of JOBS) {
    const booking = at && { scheduledAt: toInstant(at), technicianId: technician.user.id };
    const job = await owner.run("addJob", { ...places[customer], problem, ...booking });
    if (visit.quotedLines) await sendQuote(owner, job, visit.quotedLines);
    if (againAt) {
      const secondVisit = { scheduledAt: toInstant(againAt), technicianId: owner.user.id };
      await owner.run("addVisit", { ...secondVisit, id: job.id, durationMinutes: 180 });
    }
    if (visit.lines) await work(technician, job, visit);
    if (visit.answers) await fillFurnaceChecklist(technician, job, visit.answers);
  }
};

export default {
  logins: [
    { email: "firm@tendbook.test", displayName: "Rosa Marín", about: "a heating firm's owner" },
    { email: "technician@tendbook.test", displayName: "Theo Brandt", about: "her technician" },
    { email: "dana@tendbook.test", displayName: "Dana Dvořák", about: "their customer" },
  ],
  seed,
};
