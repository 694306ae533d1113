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

/** Gives a home its contacts, and a claim under its water heater's `warranty`. */
export const addContactsAndClaim = async (actor, propertyId, warranty) => {
  for (const contact of CONTACTS) await actor.run("addContact", { ...contact, propertyId });
  await addHeaterClaim(actor, warranty);
};
