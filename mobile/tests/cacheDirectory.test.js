import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { SessionProvider, useSession } from "../src/context/SessionContext";
import { createFileStore } from "../src/device/fileStore";
import { shareFile } from "../src/device/sharing";
import { deviceShelf } from "../src/hooks/useStored";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { apiUrl } = JSON.parse(process.env.TENDBOOK_DEMO);
const USER_ID = "00000000-0000-4000-8000-000000000001";

const endSession = async () => {
  await AsyncStorage.clear();
  await deviceShelf.write([["session", { token: "token", user: { id: USER_ID } }]]);
  const wrapper = ({ children }) => <SessionProvider apiUrl={apiUrl}>{children}</SessionProvider>;
  const { result } = renderHook(useSession, { wrapper });
  await waitFor(() => expect(result.current?.session).toBeTruthy());
  await act(() => result.current.end());
};

test("ending a session erases the last shared file and the camera's originals", async () => {
  await shareFile({ name: "Tendbook.zip", mime: "application/zip", bytes: new Uint8Array([1]) });
  const cameraDirectory = new Directory(Paths.cache, "ImagePicker");
  cameraDirectory.create();
  new File(cameraDirectory, "original.jpg").write("photo");
  expect(Paths.cache.list()).toHaveLength(2);

  await endSession();

  expect(Paths.cache.list()).toEqual([]);
});

test("ending a session keeps the files of unsent work", async () => {
  const fileStore = createFileStore(USER_ID);
  await fileStore.put("unsent", { bytes: new Uint8Array([1]) });

  await endSession();

  expect(await fileStore.names()).toEqual(["unsent"]);
});
