import { SOURCES } from "@tendbook/domain/features/search/sources.js";
import { fireEvent, screen } from "@testing-library/react-native";
import { SCREENS, SLOTS, TABS } from "../src/screens";
import { openApp, tours } from "./openApp";

const ALL_SCREENS = Object.values({ ...TABS, ...SCREENS });

/** Returns the strings rendered outside a Text, which a browser accepts and a phone does not. */
const findUnwrappedText = (node, isInsideText = false) => {
  if (typeof node === "string") return isInsideText ? [] : [node];
  return (node.children ?? []).flatMap((child) =>
    findUnwrappedText(child, isInsideText || /Text|TSpan/.test(node.type)),
  );
};

/** Returns the screen that a path template such as "items/{items}?tab=history" opens. */
const findScreen = (pathTemplate) => {
  const pattern = pathTemplate.split("?")[0].replace(/\{.*?\}/g, "*");
  return ALL_SCREENS.find(({ path }) => path.replace(/:\w+/g, "*") === pattern);
};

test("the tested paths cover every screen", () => {
  const covered = tours.flatMap(({ paths }) => paths.map(([template]) => findScreen(template)));
  const uncovered = ALL_SCREENS.filter((definition) => !covered.includes(definition));
  expect(uncovered.map(({ path }) => path)).toEqual([]);
});

test("every searched table has a search source", () => {
  const tables = SLOTS.searchSources.map(({ table }) => table);
  expect(tables.sort()).toEqual(Object.keys(SOURCES).sort());
});

test("sign-in explains a bad address beside its field", async () => {
  await openApp(null);
  fireEvent.changeText(await screen.findByLabelText("E-mail address"), "nobody");
  fireEvent.press(screen.getByText("Send code"));
  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
});

describe.each(tours)("$session.user.email", ({ session, paths }) => {
  test.each(paths)("renders /%s", async (pathTemplate, path) => {
    await openApp(session, path);
    expect(screen.UNSAFE_queryAllByType(findScreen(pathTemplate).component)).toHaveLength(1);
    expect(screen.queryByText("This record is not here")).toBeNull();
    expect(findUnwrappedText({ children: [screen.toJSON()].flat() })).toEqual([]);
  });
});
