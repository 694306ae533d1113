import BottomSheet from "@gorhom/bottom-sheet";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Axios, AxiosError } from "axios";
import * as Haptics from "expo-haptics";
import { Platform, RefreshControl } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { KeyboardProvider } from "react-native-keyboard-controller";
import TaskRow from "../src/components/Cards/TaskRow";
import { openApp, tours } from "./openApp";

const [{ session }] = tours;

// The libraries do not check for these under Jest, but fail without them on a phone.
test("screens are inside the gesture root and the keyboard provider", async () => {
  await openApp(session);
  const gestureRoot = screen.UNSAFE_getByType(GestureHandlerRootView);
  const keyboardProvider = within(gestureRoot).UNSAFE_getByType(KeyboardProvider);
  expect(within(keyboardProvider).getByLabelText("Everything is synced")).toBeOnTheScreen();
});

describe("dragging a sheet away", () => {
  const getSheetProps = () => screen.UNSAFE_getAllByType(BottomSheet.type)[0].props;

  beforeEach(async () => {
    await openApp(session, "settings");
    fireEvent.press(screen.getByText(session.user.email));
  });

  test("closes an unchanged form", async () => {
    await act(async () => getSheetProps().onClose());
    expect(screen.queryByLabelText("Your name")).toBeNull();
  });

  test("reopens a changed form when the user keeps editing", async () => {
    const { onClose: initialOnClose } = getSheetProps();
    fireEvent.changeText(screen.getByLabelText("Your name"), "Sam");
    await act(async () => initialOnClose());
    expect(getSheetProps().index).toBe(-1);
    await act(async () => fireEvent.press(screen.getByText("Keep editing")));
    expect(getSheetProps().index).toBe(0);
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Sam");
  });
});

describe("swiping a task", () => {
  const getFirstRow = () => screen.UNSAFE_getAllByType(TaskRow)[0];
  const getShownDueDate = (taskId) =>
    screen.UNSAFE_getAllByType(TaskRow).find(({ props }) => props.row.id === taskId)?.props.row
      .nextDueDate;
  const swipeFirstTask = async () => {
    await openApp(session, "tasks");
    await screen.findAllByLabelText(/^Mark done: /);
    const task = getFirstRow().props.row;
    await act(() => within(getFirstRow()).UNSAFE_getByType(Swipeable).props.onSwipeableWillOpen());
    return task;
  };
  const undoSwipe = async () => {
    await act(() => fireEvent.press(screen.getByText("Undo")));
    await screen.findAllByLabelText("Everything is synced");
  };

  test("marks it done until that is undone", async () => {
    const { id, nextDueDate } = await swipeFirstTask();
    expect(screen.getByText(/^Done\. Next due/)).toBeOnTheScreen();
    expect(getShownDueDate(id)).not.toBe(nextDueDate);
    await undoSwipe();
    await waitFor(() => expect(getShownDueDate(id)).toBe(nextDueDate));
  });

  test("plays the platform's success haptic", async () => {
    const [playEffect, expectedEffect] = Platform.select({
      ios: [Haptics.notificationAsync, "success"],
      android: [Haptics.performAndroidHapticsAsync, "confirm"],
    });
    playEffect.mockClear();
    await swipeFirstTask();
    await undoSwipe();
    expect(playEffect.mock.calls).toEqual([[expectedEffect]]);
  });
});

describe("pulling a screen down", () => {
  const getRefreshProps = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;

  test("shows the spinner until the sync has finished", async () => {
    await openApp(session);
    act(() => void getRefreshProps().onRefresh());
    expect(getRefreshProps().refreshing).toBe(true);
    await waitFor(() => expect(getRefreshProps().refreshing).toBe(false));
  });

  test("says so when the server cannot be reached", async () => {
    const request = jest.spyOn(Axios.prototype, "request");
    await openApp(session);
    request.mockRejectedValue(new AxiosError("Network Error"));
    await act(() => getRefreshProps().onRefresh());
    request.mockRestore();
    expect(screen.getByText("Offline: changes are kept on this device")).toBeOnTheScreen();
  });
});
