export const getEmptyInput = () => ({});

/** Returns an input builder for the id of the world's record `name`. */
export const selectId = (name) => (world) => ({ id: world[name].id });

export const selectItemId = ({ item }) => ({ itemId: item.id });
