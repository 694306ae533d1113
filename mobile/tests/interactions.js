// What a user does to the app. Controls are found by role and label.

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { toLocalDate } from "@tendbook/domain/utils/dates.js";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { blankPicture } from "../../test/support/files";

const user = userEvent.setup();

/** A sheet or a dialog is rendered after the screen that it covers. */
const findTopmost = async (role, name) =>
  (await screen.findAllByRole(role, { name, disabled: false })).at(-1);

export const pressButton = async (name) => user.press(await findTopmost("button", name));

export const openTab = async (name) => user.press(await findTopmost("tab", name));

export const chooseRadio = async (name) => user.press(await findTopmost("radio", name));

export const findField = async (label) =>
  (await screen.findAllByLabelText(label)).findLast(({ type }) => type === "TextInput");

export const typeText = async (label, text) => {
  const field = await findField(label);
  await user.clear(field);
  await user.type(field, text);
};

export const selectOption = async (label, option) => {
  await pressButton(new RegExp(`^${label}: `));
  await pressButton(new RegExp(`^${option}`));
};

/** Opens a date field, and answers as the system's calendar does. */
export const pickDate = async (label, date) => {
  await pressButton(new RegExp(`^${label}: `));
  const { onValueChange } =
    Platform.OS === "ios"
      ? screen.UNSAFE_getAllByType("DateTimePicker").at(-1).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => onValueChange({}, toLocalDate(date)));
};

/** Goes to the pad and confirms, then answers as the pad's web view does. */
export const signOnPad = async () => {
  const ink = await blankPicture().png().toBuffer();
  await pressButton("Continue to sign");
  await pressButton("Confirm signature");
  fireEvent(screen.UNSAFE_getByType("WebView"), "message", {
    nativeEvent: { data: `data:image/png;base64,${ink.toString("base64")}` },
  });
};

export const expectText = async (text) =>
  expect((await screen.findAllByText(text)).at(-1)).toBeOnTheScreen();

export const waitUntilSynced = () => screen.findAllByLabelText("Everything is synced");
