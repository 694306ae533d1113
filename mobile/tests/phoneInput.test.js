import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { useRecordForm } from "../src/components/Fields";
import { openApp, tours } from "./openApp";

const [{ session, paths }] = tours;

const openEmptyDateField = async () => {
  const propertyId = new Map(paths).get("properties/{properties}").split("/")[1];
  await openApp(session, `edit/item?propertyId=${propertyId}`);
  fireEvent.press(screen.getByLabelText("Install date: Choose a date"));
};

test("opening an empty date field shows a picker and leaves the field empty", async () => {
  await openEmptyDateField();
  const pickerCount =
    Platform.OS === "ios"
      ? screen.UNSAFE_getAllByType(DateTimePicker).length
      : DateTimePickerAndroid.open.mock.calls.length;
  expect(pickerCount).toBe(1);
  expect(screen.getByLabelText("Install date: Choose a date")).toBeOnTheScreen();
});

test("a form is saved only after the input that it waits for has arrived", async () => {
  const form = renderHook(() => useRecordForm({ newPhotos: [] })).result.current;
  const save = jest.fn();
  await act(() => {
    form.waitFor(Promise.resolve().then(() => form.setValue("newPhotos", ["photo"])));
    return form.attempt(save);
  });
  expect(save.mock.lastCall[0]).toEqual({ newPhotos: ["photo"] });
});
