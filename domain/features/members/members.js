/** True if `membership` is the only one that holds `role` among the `members` of its place. */
export const isLastInRole = (membership, role, members) => {
  const holders = members.filter((one) => one.role === role && one.status === "active");
  return holders.length === 1 && holders[0].id === membership.id;
};
