import { fireEvent, screen } from "@testing-library/react-native";
import { SCREENS, TABS } from "../src/screens";
import { openApp, PATIENTLY, tours } from "./openApp";

/** A browser forgives text outside a Text; a phone crashes on it. */
const looseText = (node, inText = false) => {
  if (typeof node === "string") return inText ? [] : [node];
  return (node.children ?? []).flatMap((child) =>
    looseText(child, inText || /Text|TSpan/.test(node.type)),
  );
};

test("the tours visit every screen", () => {
  const visited = tours.flatMap(({ paths }) =>
    paths.map(([name]) => name.split("?")[0].replace(/\{.*?\}/g, "*")),
  );
  const all = Object.values({ ...TABS, ...SCREENS }).map(({ path }) => path.replace(/:\w+/g, "*"));
  expect(all.filter((path) => !visited.includes(path))).toEqual([]);
});

test("sign-in explains a bad address beside its field", async () => {
  await openApp(null);
  fireEvent.changeText(await screen.findByLabelText("E-mail address", {}, PATIENTLY), "nobody");
  fireEvent.press(screen.getByText("Send code"));
  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
});

test("an item is added with the phone's own date picker", async () => {
  await openApp(tours[0].session);
  fireEvent.press(screen.getByText("Add item"));
  fireEvent.changeText(await screen.findByLabelText("Name", {}, PATIENTLY), "Garage heater");
  fireEvent.press(screen.getByLabelText(/^Install date/));
  fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, new Date(2020, 9, 7));
  fireEvent.press(screen.getByText("Save"));
  expect(await screen.findByText("Cost so far", {}, PATIENTLY)).toBeOnTheScreen();
  expect(screen.getByText("Oct 7, 2020")).toBeOnTheScreen();
});

describe.each(tours)("$session.user.email", ({ session, paths }) => {
  test.each(paths)("renders /%s", async (name, path) => {
    await openApp(session, path);
    expect(screen.queryByText("Something went wrong")).toBeNull();
    expect(screen.queryByText("This record is not here")).toBeNull();
    expect(looseText({ children: [screen.toJSON()].flat() })).toEqual([]);
  });
});
