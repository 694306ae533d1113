import { drawLeaflet, drawSlip } from "./papers.js";

const addDocuments = async ({ run, day, upload }, propertyId) => {
  await run("addDocument", {
    propertyId,
    type: "report",
    date: day(-2210),
    mediaKey: await upload("Home inspection.pdf", drawLeaflet("Inspection of 418 Alder Street")),
  });
  const slip = await drawSlip([
    "CEDAR HARDWARE",
    "Deck stain x3     119.97",
    "TOTAL             119.97",
  ]);
  await run("addDocument", {
    propertyId,
    type: "receipt",
    seller: "Cedar Hardware",
    date: day(-12),
    amount: "119.97",
    mediaKey: await upload("IMG_4402.jpg", slip),
  });
};

const addGutters = async ({ run, day, upload }, propertyId) => {
  const title = "Clear the gutters";
  const { id: taskId } = await run("addTask", { propertyId, title, intervalDays: 180 });
  await run("logService", {
    propertyId,
    taskId,
    date: day(-135),
    summary: title,
    provider: "Rose City Gutters",
    cost: "180",
    billKey: await upload("Invoice 2291.pdf", drawLeaflet("Rose City Gutters: 180.00")),
  });
};

/** Adds the records of the house itself. Its one-off task is given to `coOwner`. */
export const addPropertyRecords = async (owner, coOwner, propertyId) => {
  await addDocuments(owner, propertyId);
  await addGutters(owner, propertyId);
  await owner.run("addTask", {
    propertyId,
    title: "Stain the deck",
    oneOff: true,
    nextDueDate: owner.day(100),
    assigneeId: coOwner.user.id,
  });
};
