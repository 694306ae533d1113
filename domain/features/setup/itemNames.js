/** Returns a function that numbers a name which `items` or an earlier call has: "Toilet 2". */
export const createNameAllocator = (items) => {
  const takenNames = new Set(items.map(({ name }) => name));
  return (baseName) => {
    let name = baseName;
    for (let number = 2; takenNames.has(name); number++) name = `${baseName} ${number}`;
    takenNames.add(name);
    return name;
  };
};
