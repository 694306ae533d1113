import { drawKitchen, drawSignature } from "./turnover.js";

const seed = async ([renter]) => {
  const { run, upload, day } = renter;
  const { id: propertyId } = await run("addProperty", {
    name: "Elm Road",
    address: "7 Elm Road, Apartment 2",
    rented: true,
  });
  const photoKeys = [await upload("kitchen.png", await drawKitchen(true))];
  const { id, contentDigest } = await run("startRenterInspection", {
    propertyId,
    kind: "check_in",
    date: day(-300),
    rooms: [
      { room: "Kitchen", rating: 3, note: "Burn mark on the worktop.", photoKeys },
      { room: "Living room", rating: 4 },
      { room: "Bathroom", rating: 3, note: "The fan is noisy." },
    ],
    keys: "2 front door",
  });
  const signatureKey = await upload("signature.png", await drawSignature(renter));
  await run("signInspection", { id, party: "tenant", signatureKey, contentDigest });

  const problem = await run("reportProblem", {
    propertyId,
    description: "The bathroom fan has stopped, and the ceiling is getting damp.",
  });
  await run("noteRepairRequest", { id: problem.id, method: "phone", date: day(-40) });
  await run("noteRepairRequest", { id: problem.id, method: "text", date: day(-12) });
};

export default {
  logins: [
    {
      email: "renter@tendbook.test",
      displayName: "Sam Reed",
      about: "a renter whose landlord has no account",
    },
  ],
  seed,
};
