import "../src/device/polyfills";
import "../src/i18n";
import { buildPageIndex } from "@tendbook/domain/features/search/pageIndex.js";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { readAsStringAsync } from "expo-file-system/legacy";
import PdfReader from "../src/components/Pdf/PdfReader";
import { LookProvider } from "../src/context/LookContext";
import { RecordsContext } from "../src/context/RecordsContext";
import { createFileStore } from "../src/device/fileStore";

jest.mock("expo-file-system/legacy", () => ({ readAsStringAsync: jest.fn() }));

const PAGES = ["E:24 is listed.", "Safety", "E:24 is lit."];

const fileStore = createFileStore("user");

const getWebViewProps = () => screen.UNSAFE_getByType("DomComponent").props;

const renderReader = async () => {
  await fileStore.put("manual", { bytes: "%PDF" });
  const texts = {
    loadIndex: () => buildPageIndex(PAGES),
    subscribe: () => () => {},
    getRevision: () => 0,
  };
  const props = {
    uri: await fileStore.uriOf("manual"),
    mediaKey: "manual",
    text: { pages: PAGES },
  };
  render(
    <LookProvider>
      <RecordsContext value={{ texts }}>
        <PdfReader {...props} initialPage={3} initialFindText="E24" />
      </RecordsContext>
    </LookProvider>,
  );
  await screen.findByText("Matching page 2 of 2");
};

test("the web view is sent to the hit's page, and then to the previous match", async () => {
  await renderReader();
  expect(getWebViewProps()).toMatchObject({ targetPage: 3, findText: "E24" });
  await act(() => fireEvent.press(screen.getByLabelText("Previous match")));
  expect(getWebViewProps()).toMatchObject({ targetPage: 1, jumpCount: 1 });
});

test("the web view reads the stored file in parts", async () => {
  await renderReader();
  const { sizeBytes, readBase64 } = getWebViewProps();
  await readBase64(1, sizeBytes - 1);
  expect(readAsStringAsync).toHaveBeenCalledWith(await fileStore.uriOf("manual"), {
    encoding: "base64",
    position: 1,
    length: 3,
  });
});

test("a stored text is read back, and a missing one is null", async () => {
  await fileStore.put("manual.text", { bytes: "نظّف الفلتر" });
  expect(await fileStore.readText("manual.text")).toBe("نظّف الفلتر");
  expect(await fileStore.readText("other.text")).toBeNull();
});
