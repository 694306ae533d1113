const CONTACTS = [
  {
    name: "Harbor Plumbing",
    trade: "plumber",
    phone: "(503) 555-0142",
    email: "office@harborplumbing.test",
  },
  { name: "Rosa Delgado", trade: "electrician", phone: "(503) 555-0177" },
  { name: "Cascade Comfort", trade: "hvac", phone: "(503) 555-0119" },
];

const addHeaterClaim = async ({ run, day }, { id: warrantyId, itemId }) => {
  await run("editWarranty", {
    id: warrantyId,
    phone: "(800) 555-0134",
    policyNumber: "BW-2291-4470",
    coverage: "Tank and parts, not labour",
  });
  await run("addClaim", {
    itemId,
    warrantyId,
    fault: "Water seeps from the bottom seam of the tank",
    faultDate: day(-9),
    status: "sent",
    sentDate: day(-6),
    reference: "C-104882",
  });
};

const askPlumber = ({ run }, itemId) => {
  const [{ name: recipientName, email }] = CONTACTS;
  const details = { description: "Please look at the leak", preferredTimes: "Weekday mornings" };
  return run("requestService", { itemId, recipientName, email, ...details });
};

/** Gives a home its contacts, and its water heater a claim under `warranty` and a service request. */
export const addContactsAndClaim = async (actor, propertyId, warranty) => {
  for (const contact of CONTACTS) await actor.run("addContact", { ...contact, propertyId });
  await addHeaterClaim(actor, warranty);
  await askPlumber(actor, warranty.itemId);
};
