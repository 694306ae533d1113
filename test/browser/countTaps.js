/** Returns the number of taps that the page receives while `action` runs. */
export const countTaps = async ({ page }, action) => {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    document.addEventListener("pointerdown", () => taps.count++, { capture: true });
    return taps;
  });
  await action();
  return (await counter.jsonValue()).count;
};
