import { drawPng } from "./drawPng.js";

export const drawKitchen = (scorched) =>
  drawPng(
    800,
    600,
    `<rect width="800" height="600" fill="#EFE9DF"/>
     <rect x="470" y="60" width="240" height="180" fill="#BFDDF0" stroke="#FFF" stroke-width="14"/>
     <rect y="320" width="800" height="70" fill="#C99B66"/>
     <path d="M0 390h800v210H0zM200 390v210M400 390v210M600 390v210" fill="#5F7F76" stroke="#43605A" stroke-width="6"/>
     ${scorched ? '<ellipse cx="300" cy="355" rx="90" ry="24" fill="#3B2415"/>' : ""}`,
  );

export const drawSignature = ({ user: { email } }) => {
  const loops = [...email.slice(0, 7)].map(
    (letter) => `q 60 -${40 + (letter.charCodeAt(0) % 13) * 12} 20 0 t 45 0`,
  );
  return drawPng(
    600,
    200,
    `<path d="M40 130 ${loops.join(" ")}" fill="none" stroke="#1F1633" stroke-width="5"/>`,
  );
};

/** A tenant accepts, so many days from today, and both sign the check-in. */
export const moveIn = async (landlord, tenant, { id: unitId }, days) => {
  const date = landlord.day(days);
  await landlord.admit(tenant, {
    scopeType: "unit",
    scopeId: unitId,
    role: "tenant",
    startDate: date,
  });
  const photoKeys = [await landlord.upload("kitchen.png", await drawKitchen(false))];
  const { id, contentDigest } = await landlord.run("startInspection", {
    unitId,
    kind: "check_in",
    listsEquipment: true,
    date,
    rooms: [
      { room: "Kitchen", rating: 5, note: "New oak worktop.", photoKeys },
      { room: "Living room", rating: 4 },
      { room: "Bedroom", rating: 4 },
      { room: "Bathroom", rating: 3, note: "One cracked tile by the door." },
    ],
    keys: "2 front door, 1 mailbox",
    electricityMeter: "18204",
    waterMeter: "412.6",
    tenantComments: "The bedroom window is stiff to open.",
  });
  for (const [party, signer] of Object.entries({ landlord, tenant })) {
    const signatureKey = await signer.upload("signature.png", await drawSignature(signer));
    await signer.run("signInspection", { id, party, signatureKey, contentDigest });
  }
};

/** A check-out that is under way, and has found the kitchen worse. */
export const moveOut = async ({ run, upload }, { id: unitId }) => {
  const { id } = await run("startInspection", {
    unitId,
    kind: "check_out",
    listsEquipment: true,
    keys: "2 front door",
    electricityMeter: "22871",
  });
  await run("saveRoom", { id, room: "Kitchen", rating: 2, note: "Burn mark on the worktop." });
  await run("addRoomPhoto", {
    id,
    room: "Kitchen",
    mediaKey: await upload("kitchen.png", await drawKitchen(true)),
  });
  await run("saveRoom", { id, room: "Living room", rating: 4 });
};
