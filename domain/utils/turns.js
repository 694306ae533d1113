/** Runs `work`, which must not reject, one call at a time. Calls that pile up behind a run share the next one. */
export const coalesced = (work) => {
  let current = Promise.resolve();
  let next = null;
  const run = () => {
    next ??= current = current.then(() => {
      next = null;
      return work();
    });
    return next;
  };
  return { run, idle: () => current };
};

/** Makes a function that runs each piece of work it is given after the one before. */
export const inTurn = () => {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};
