const several = (key, count) =>
  count === 1 ? [[key]] : Array.from({ length: count }, (_, index) => [key, index + 1]);

const dwelling = ({ bedrooms, bathrooms = 1, others = [] }) => [
  ["entrance"],
  ["livingRoom"],
  ["kitchen"],
  ...several("bedroom", bedrooms),
  ...several("bathroom", bathrooms),
  ...others.map((key) => [key]),
];

/** An inspection's first rooms, as `[key, number]`. The app words each key in the user's language. */
export const ROOM_TEMPLATES = {
  studio: dwelling({ bedrooms: 0 }),
  oneBedroom: dwelling({ bedrooms: 1 }),
  twoBedrooms: dwelling({ bedrooms: 2 }),
  threeBedrooms: dwelling({ bedrooms: 3, bathrooms: 2 }),
  house: dwelling({ bedrooms: 3, bathrooms: 2, others: ["laundry", "garage", "garden"] }),
};
