const endpoints = [
  ["GET /search", null, ({ item }) => ({ q: item.name, itemId: item.id })],
  ["GET /search", null, ({ item }) => ({ q: item.name })],
];

const screens = {
  "owner@tendbook.test": ["records", "search", "items/{items:Water heater}/troubleshoot"],
};

export default { endpoints, screens };
