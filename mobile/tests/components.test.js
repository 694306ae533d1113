import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { getI18n } from "react-i18next";
import { Appearance, BackHandler, Modal, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Toast from "../src/components/Common/Toast";
import { joinDetails } from "../src/hooks/useFormat";
import { openApp, tours } from "./openApp";

const [{ session }] = tours;

test("a confirmation is presented from inside the open sheet's Modal", async () => {
  await openApp(session, "settings");
  fireEvent.press(screen.getByText(session.user.email));
  fireEvent.changeText(screen.getByLabelText("Your name"), "Sam");
  fireEvent.press(screen.getByLabelText("Close"));
  await screen.findByText("Keep editing");
  const [sheetModal] = screen.UNSAFE_getAllByType(Modal);
  expect(sheetModal.props["aria-label"]).toBe("Change your name");
  expect(within(sheetModal).getByText("Keep editing")).toBeOnTheScreen();
});

test("a toast is placed above the open keyboard", async () => {
  const keyboardHeight = 336;
  await openApp(session, "search");
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: true, height: keyboardHeight }),
  );
  fireEvent.changeText(screen.getByPlaceholderText("Name, model, size or error code"), "rg240");
  fireEvent.press(await screen.findByLabelText("Copy RG240T6-1NAWW"));
  await screen.findByText("Copied");
  const [container] = screen.UNSAFE_getByType(Toast).children;
  expect(StyleSheet.flatten(container.props.style).bottom).toBeGreaterThan(keyboardHeight);
});

test("the chosen theme is applied to the system's views", async () => {
  await openApp(session, "settings");
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await act(() => fireEvent.press(screen.getByText("Dark")));
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("the back button returns from the sign-in code to the address", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openApp(null);
  fireEvent.changeText(await screen.findByLabelText("E-mail address"), "sam@example.test");
  fireEvent.press(screen.getByText("Send code"));
  await screen.findByText("Check your e-mail");
  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void handleBackPress());
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue("sam@example.test");
});

test("joinDetails isolates each part in a right-to-left language", async () => {
  await getI18n().changeLanguage("ar");
  expect(joinDetails("Maple Court", "8 يناير")).toBe(
    "\u200f\u2068Maple Court\u2069 · \u200f\u20688 يناير\u2069",
  );
});

test("a sentence isolates its values in a right-to-left language", async () => {
  await getI18n().changeLanguage("ar");
  expect(getI18n().t("people.you", { name: "Maya" })).toBe("\u200f\u2068Maya\u2069 (أنت)");
});

test("a field's unit is isolated in a right-to-left language", async () => {
  await getI18n().changeLanguage("ar");
  const label = getI18n().t("common.labelWithUnit", { label: "القراءة", unit: "°C" });
  expect(label).toContain("(\u200f\u2068°C\u2069)");
});

test("a document's stored name has no isolates", async () => {
  await getI18n().changeLanguage("ar");
  expect(getI18n().t("document.titles.receipt", { name: "Dryer" })).not.toContain("\u2068");
});
