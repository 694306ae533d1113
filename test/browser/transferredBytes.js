/** The script with the screens after sign-in, which loads while the user types. */
export const SIGNED_IN_SCRIPT = /SignedInApp-/;

/** Returns the bytes that `page` has fetched, with their headers, apart from `SIGNED_IN_SCRIPT`. */
export const countSignInBytes = async (page) => {
  const entries = await page.evaluate(async () => {
    await document.fonts.ready;
    return ["navigation", "resource"]
      .flatMap((type) => performance.getEntriesByType(type))
      .map(({ name, transferSize }) => ({ name, transferSize }));
  });
  return entries
    .filter(({ name }) => !SIGNED_IN_SCRIPT.test(name))
    .reduce((total, { transferSize }) => total + transferSize, 0);
};
