import "../src/device/polyfills";
import "../src/i18n";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { getPendingResultAsync, launchCameraAsync } from "expo-image-picker";
import { PhotoButtons } from "../src/components/Common";
import {
  CodeField,
  FormSheet,
  PhotosField,
  TextField,
  useRecordForm,
} from "../src/components/Fields";
import { DraftsProvider } from "../src/context/DraftsContext";
import { FeedbackProvider } from "../src/context/FeedbackContext";
import { LookProvider } from "../src/context/LookContext";
import { RecordsProvider } from "../src/context/RecordsProvider";
import { SessionProvider } from "../src/context/SessionContext";
import { deviceShelf } from "../src/hooks/useStored";
import ChecklistField from "../src/screens/business/editors/ChecklistField";
import { createAsset } from "./pickedAssets";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

configure({ asyncUtilTimeout: 30_000 });

const { apiUrl, tours } = JSON.parse(process.env.TENDBOOK_DEMO);
const Stack = createNativeStackNavigator();
const onSave = jest.fn();
const onRender = jest.fn();

function NoteSheet({ children }) {
  const form = useRecordForm("note", {
    note: "",
    code: "",
    taskIds: [],
    photoKeys: [],
    newPhotos: [],
  });
  onRender();
  return (
    <FormSheet form={form} title="Add a note" onSave={onSave} onClose={() => {}}>
      <TextField name="note" label="Note" />
      <PhotosField />
      {children}
    </FormSheet>
  );
}

const startApp = (element) =>
  render(
    <LookProvider>
      <FeedbackProvider>
        <SessionProvider apiUrl={apiUrl}>
          <RecordsProvider>
            <DraftsProvider>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen name="Form">{() => element}</Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
            </DraftsProvider>
          </RecordsProvider>
        </SessionProvider>
      </FeedbackProvider>
    </LookProvider>,
  );

const restartApp = (element) => {
  screen.unmount();
  startApp(element);
};

const typeText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

const pressButton = async (label) => {
  const button = await screen.findByText(label);
  await act(async () => void fireEvent.press(button));
};

const readStoredDrafts = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes("/drafts/"));

/** The camera never answers this process. The next one gets the photo as a pending result. */
const killBehindCamera = async (element) => {
  launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await pressButton("Take photo");
  getPendingResultAsync.mockResolvedValueOnce({ assets: [createAsset("camera.jpg")] });
  restartApp(element);
};

beforeEach(async () => {
  onSave.mockReset();
  await AsyncStorage.clear();
  await deviceShelf.write([["session", tours[0].session]]);
});

test("a sheet's input survives a restart", async () => {
  startApp(<NoteSheet />);
  await typeText("Note", "Belt is worn");
  restartApp(<NoteSheet />);
  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Belt is worn");
});

test("saving removes the draft", async () => {
  startApp(<NoteSheet />);
  await typeText("Note", "Belt is worn");
  await pressButton("Save");
  expect(await readStoredDrafts()).toEqual([]);
});

test("a failed save keeps the draft", async () => {
  onSave.mockRejectedValue({ code: "offline" });
  startApp(<NoteSheet />);
  await typeText("Note", "Belt is worn");
  await pressButton("Save");
  expect(await readStoredDrafts()).toHaveLength(1);
});

test("starting over empties the form and removes the draft", async () => {
  startApp(<NoteSheet />);
  await typeText("Note", "Belt is worn");
  restartApp(<NoteSheet />);
  await pressButton("Start over");
  await pressButton("Discard");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
  expect(await readStoredDrafts()).toEqual([]);
});

test("a draft's readable copy names the ticked options of a checklist", async () => {
  const options = ["Flush", "Descale"].map((title) => ({ id: title.toLowerCase(), title }));
  startApp(
    <NoteSheet>
      <ChecklistField name="taskIds" label="Tasks" options={options} />
    </NoteSheet>,
  );
  await pressButton("Descale");
  const [key] = await readStoredDrafts();
  const { summary } = JSON.parse(await AsyncStorage.getItem(key));
  expect(summary).toEqual([{ label: "Tasks", value: "Descale" }]);
});

test("a form with a one-time code keeps no draft", async () => {
  startApp(
    <NoteSheet>
      <CodeField email="sam@example.com" />
    </NoteSheet>,
  );
  await typeText("Code", "123456");
  expect(await readStoredDrafts()).toEqual([]);
});

test("keystrokes do not re-render an edited form", async () => {
  startApp(<NoteSheet />);
  for (const text of ["B", "Be"]) await typeText("Note", text);
  onRender.mockClear();
  for (const text of ["Bel", "Belt"]) await typeText("Note", text);
  expect(onRender).not.toHaveBeenCalled();
});

test("a photo taken while the app was killed arrives in the form that asked for it", async () => {
  startApp(<NoteSheet />);
  await typeText("Note", "Belt is worn");
  await killBehindCamera(<NoteSheet />);
  await pressButton("Save");
  expect(onSave.mock.calls[0][0]).toMatchObject({
    note: "Belt is worn",
    newPhotos: [{ name: "camera.jpg" }],
  });
});

test("outside a form, a photo taken while the app was killed is offered for adding", async () => {
  startApp(<PhotoButtons onPick={onSave} />);
  await killBehindCamera(<PhotoButtons onPick={onSave} />);
  await pressButton("Add these photos");
  expect(onSave).toHaveBeenCalledWith([expect.objectContaining({ name: "camera.jpg" })]);
});
