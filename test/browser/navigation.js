/** Makes the navigator rebuild its screens from `path`, as for a deep link, without a page load. */
export const navigateInApp = (page, path) =>
  page.evaluate(async (url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve));
  }, `/app/${path}`);

export const waitUntilRendered = async (page) => {
  await page.getByRole("heading").first().waitFor();
  await page.getByRole("progressbar").first().waitFor({ state: "detached" });
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== "running"),
  );
};
