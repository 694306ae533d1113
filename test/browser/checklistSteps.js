import { expect } from "@playwright/test";

/** The controls of one point of the checklist that is open. */
export const getPoint = (person, label) => person.byRole("group", label);

export const setResult = async (person, label, result) => {
  const button = getPoint(person, label).getByRole("checkbox", { name: result });
  await button.click();
  await expect(button).toBeChecked();
};

export const enterReading = async (person, label, value) => {
  await getPoint(person, label).getByRole("button", { name: "Enter reading" }).click();
  await person.fill({ Reading: value });
  await person.tap("Save");
};
