import { drawPng } from "./drawPng.js";

const CONDENSER = `
  <rect width="400" height="400" fill="#C9DDEB" />
  <rect y="300" width="400" height="100" fill="#7FA864" />
  <rect x="50" y="320" width="300" height="26" fill="#B9B4AA" />
  <rect x="70" y="90" width="260" height="236" rx="18" fill="#8B939B" />
  <circle cx="200" cy="208" r="92" fill="#3A4047" />
  <g fill="none" stroke="#C4CAD0" stroke-width="7">
    <circle cx="200" cy="208" r="92" /><circle cx="200" cy="208" r="62" />
    <circle cx="200" cy="208" r="32" /><path d="M108 208h184M200 116v184" />
  </g>`;

const ROOF = `
  <rect width="400" height="400" fill="#BFE0F5" />
  <rect x="50" y="260" width="300" height="140" fill="#F3E6CF" />
  <rect x="262" y="70" width="44" height="80" fill="#A5543F" />
  <path d="M90 120h220l70 150H20z" fill="#5C5450" />
  <path d="M72 158h256M55 196h290M37 234h326" stroke="#7C736E" stroke-width="6" />
  <rect x="100" y="305" width="70" height="70" fill="#7FA9C9" />
  <rect x="230" y="305" width="70" height="70" fill="#7FA9C9" />`;

/** Adds an item past its usual life with no plan, and one with a seasonal suggested task. */
export const addOldEquipment = async ({ run, day, upload }, propertyId) => {
  const uploadCover = async (shapes) => upload("cover.png", await drawPng(400, 400, shapes));
  await run("addItem", {
    propertyId,
    name: "Central AC",
    type: "central_air",
    brand: "Trane",
    model: "4TTR3030A1000AA",
    room: "Outside",
    installDate: day(-7900),
    coverKey: await uploadCover(CONDENSER),
  });
  const roof = await run("addItem", {
    propertyId,
    name: "Roof",
    type: "shingle_roof",
    room: "Outside",
    installDate: day(-4100),
    coverKey: await uploadCover(ROOF),
  });
  await run("acceptSuggestion", { itemId: roof.id, suggestionKey: "inspectRoof" });
};
