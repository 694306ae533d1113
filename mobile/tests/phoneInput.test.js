import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { useRecordForm } from "../src/components/Fields";
import { openApp, tours } from "./openApp";

const openInstallDate = async () => {
  await openApp(tours[0].session);
  fireEvent.press(screen.getByText("Add item"));
  fireEvent.changeText(await screen.findByLabelText("Name"), "Garage heater");
  fireEvent.press(screen.getByLabelText(/^Install date/));
};

const getPickerProps = () =>
  Platform.OS === "ios"
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];

test("an item is added with the phone's own date picker", async () => {
  await openInstallDate();
  act(() => getPickerProps().onValueChange({}, new Date(2020, 9, 7)));
  fireEvent.press(screen.getByText("Save"));
  expect(await screen.findByText("Cost so far")).toBeOnTheScreen();
  expect(screen.getByText("Oct 7, 2020")).toBeOnTheScreen();
});

test("opening an empty date field leaves it empty", async () => {
  await openInstallDate();
  expect(screen.getByLabelText("Install date: Choose a date")).toBeOnTheScreen();
});

test("a form is saved only after the input that it waits for has arrived", async () => {
  const form = renderHook(() => useRecordForm("photos", { newPhotos: [] })).result.current;
  const save = jest.fn();
  await act(() => {
    form.waitFor(Promise.resolve().then(() => form.setValue("newPhotos", ["photo"])));
    return form.attempt(save);
  });
  expect(save.mock.lastCall[0]).toEqual({ newPhotos: ["photo"] });
});
