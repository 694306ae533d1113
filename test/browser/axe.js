import axe from "axe-core";

export const findSeriousViolations = async (page) => {
  // Injecting axe costs twice as much as a run, so a page keeps it from screen to screen.
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    // Every rule still runs; axe only skips describing the nodes that pass.
    const results = await window.axe.run({ resultTypes: ["violations"] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes: [node] }) => `${id}: ${node.html} ${node.failureSummary}`);
};
