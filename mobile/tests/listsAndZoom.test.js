import "../src/device/polyfills";
import "../src/i18n";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Dimensions, FlatList, ScrollView, Text, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { ResumableZoom } from "react-native-zoom-toolkit";
import RowCard from "../src/components/Cards/RowCard";
import PickerSheet from "../src/components/Common/PickerSheet";
import ScrollArea from "../src/components/Common/ScrollArea";
import Sheet from "../src/components/Common/Sheet";
import ZoomView from "../src/components/Common/ZoomView";
import { LookProvider } from "../src/context/LookContext";

const ROW_HEIGHT = 60;
const VIEWPORT = { x: 0, y: 0, width: 390, height: 600 };

const rows = Array.from({ length: 500 }, (_, id) => ({ id, value: id, label: `Row ${id}` }));

const renderWithLook = async (element) => {
  render(<LookProvider>{element}</LookProvider>);
  await act(async () => {});
};
const fireLayout = (element, layout) => fireEvent(element, "layout", { nativeEvent: { layout } });

describe("a long RowCard", () => {
  const contentSize = { width: VIEWPORT.width, height: rows.length * ROW_HEIGHT };

  beforeEach(() =>
    renderWithLook(
      <ScrollArea>
        <RowCard rows={rows} Row={({ row }) => <Text>{row.label}</Text>} />
      </ScrollArea>,
    ),
  );

  test("mounts only its first rows", () => {
    expect(screen.getAllByText(/^Row/)).toHaveLength(25);
  });

  test("mounts later rows as the page scrolls", async () => {
    const page = screen.UNSAFE_getByType(ScrollView);
    const nestedList = screen.UNSAFE_getAllByType(FlatList).at(-1);
    View.prototype.measureLayout.mockImplementation((_, onMeasure) =>
      onMeasure(0, 0, contentSize.width, contentSize.height),
    );
    fireLayout(page, VIEWPORT);
    fireLayout(within(nestedList).UNSAFE_getAllByType(View)[0], { ...VIEWPORT, ...contentSize });
    screen.getAllByText(/^Row/).forEach((row, index) => {
      fireLayout(row, { ...VIEWPORT, y: index * ROW_HEIGHT, height: ROW_HEIGHT });
    });
    fireEvent.scroll(page, {
      nativeEvent: { contentOffset: { y: 1200 }, contentSize, layoutMeasurement: VIEWPORT },
    });
    expect(await screen.findByText("Row 30", {}, { timeout: 60_000 })).toBeOnTheScreen();
  });
});

test("a picker lists every option without a search", async () => {
  await renderWithLook(<PickerSheet title="Choose" options={rows} />);
  expect(screen.UNSAFE_getAllByType(FlatList).at(-1).props.data).toEqual(rows);
});

test.each([
  ["is pinned", 400, 0],
  ["scrolls with the content", 190, 1],
])("a sheet's footer %s in %i points above the keyboard", async (_, room, expectedCount) => {
  const { height, fontScale } = Dimensions.get("window");
  const keyboard = { isVisible: true, height: height - room * fontScale };
  useKeyboardState.mockImplementation((select) => select(keyboard));
  await renderWithLook(<Sheet title="Share" footer={<Text>Send</Text>} />);
  expect(screen.getByText("Send")).toBeOnTheScreen();
  const content = within(screen.UNSAFE_getByType(ScrollView));
  expect(content.queryAllByText("Send")).toHaveLength(expectedCount);
});

test("the zoom buttons stop at the largest scale that a pinch reaches", async () => {
  await renderWithLook(<ZoomView>{(size) => <View style={size} />}</ZoomView>);
  fireLayout(screen.getByLabelText("Zoom in"), VIEWPORT);
  fireEvent.press(screen.getByLabelText("Zoom in"));
  fireEvent.press(screen.getByLabelText("Zoom in"));
  expect(screen.UNSAFE_getByType(ResumableZoom).props.maxScale).toBe(4);
  expect(screen.getByLabelText("Zoom in")).toBeDisabled();
});
