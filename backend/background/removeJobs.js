/** Removes the jobs that match `where` and whose payload names one of `ids`. */
export const removeJobsAbout = async (tx, ids, where = {}) => {
  const idSet = new Set(ids);
  const isMoot = ({ payload }) => Object.values(payload).some((value) => idSet.has(value));
  const mootJobs = (await tx.find("errands", where)).filter(isMoot);
  await tx.remove(
    "errands",
    mootJobs.map(({ id }) => id),
  );
};
