import { drawLeaflet } from "./papers.js";

const EQUIPMENT = [
  { name: "Heat pump", category: "hvac", brand: "Daikin", model: "RXL12QMVJU", price: "4200" },
  { name: "Water heater", category: "water_heater", brand: "Rheem", model: "XE50T10H45U0" },
  { name: "Range", category: "appliance", brand: "GE", model: "JB735SPSS", room: "Kitchen" },
];

/** A home with some history, offered to the buyer. */
const offerHome = async (seller, buyer, place) => {
  const { id: propertyId } = await seller.run("addProperty", place);
  const itemIds = [];
  for (const item of EQUIPMENT) {
    const added = await seller.run("addItem", {
      ...item,
      propertyId,
      installDate: seller.day(-900),
    });
    itemIds.push(added.id);
  }
  const [itemId] = itemIds;
  const mediaKey = await seller.upload("Heat pump manual.pdf", drawLeaflet("Heat pump manual"));
  await seller.run("addDocument", { itemId, type: "manual", mediaKey });
  await seller.run("addWarranty", {
    itemId,
    startDate: seller.day(-900),
    endDate: seller.day(2750),
  });
  await seller.run("addTask", { itemId, title: "Wash the filters", intervalDays: 60 });
  await seller.run("logService", { itemId, date: seller.day(-200), summary: "New fan motor" });
  return seller.run("offerHandover", { propertyId, itemIds, buyerEmail: buyer.user.email });
};

const seed = async ([seller, buyer]) => {
  await offerHome(seller, buyer, { name: "Lake cabin", address: "7 Shore Road, Detroit Lake" });
  const { id } = await offerHome(seller, buyer, { name: "Birch Lane", address: "22 Birch Lane" });
  await buyer.run("acceptHandover", { id });
};

export default {
  logins: [
    { email: "seller@tendbook.test", displayName: "Ines Duarte", about: "a seller of two homes" },
    { email: "buyer@tendbook.test", displayName: "Theo Marsh", about: "her buyer" },
  ],
  seed,
};
