import { unique } from "../../../utils/lists.js";
import { CATEGORIES, suggestTasks, TYPES } from "../catalog/equipment.js";
import { getGuidance } from "../catalog/guidance/index.js";
import arabicNames from "../catalog/names/ar.js";
import englishNames from "../catalog/names/en.js";
import { TASKS } from "../catalog/tasks.js";
import { KIND_WORDS } from "../catalog/words/kinds.js";

const listSortedKeys = (object) => Object.keys(object).sort();

test("every type and category has everyday words", () => {
  expect(listSortedKeys(KIND_WORDS)).toEqual([...Object.keys(TYPES), ...CATEGORIES].sort());
});

test("every type has a name", () => {
  expect(listSortedKeys(englishNames.types)).toEqual(listSortedKeys(TYPES));
});

test("every task has a title", () => {
  expect(listSortedKeys(englishNames.suggestions)).toEqual(listSortedKeys(TASKS));
});

test("no two tasks share a title, since a title identifies its suggestion", () => {
  const titles = [englishNames, arabicNames].flatMap((names) => Object.values(names.suggestions));
  expect(unique(titles)).toEqual(titles);
});

test("every task is suggested for some type", () => {
  const suggestions = Object.entries(TYPES).flatMap(([type, { category }]) =>
    suggestTasks({ type, category }),
  );
  expect(unique(suggestions.map(({ key }) => key)).sort()).toEqual(listSortedKeys(TASKS));
});

test.each(["en", "ar"])("every task says why and how in %s", (language) => {
  for (const key of Object.keys(TASKS)) {
    expect(getGuidance(key, language)).toEqual({
      why: expect.any(String),
      how: expect.any(String),
    });
  }
});

test.each([
  ["gas_range", "checkUp"],
  ["electrical_panel", "inspectWiring"],
  ["roof", "inspectRoof"],
])("on a %s, %s is a professional's job", (type, key) => {
  expect(suggestTasks({ type })).toContainEqual(
    expect.objectContaining({ key, isProfessional: true }),
  );
});
