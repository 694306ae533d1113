import { act, screen, waitFor } from "@testing-library/react-native";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import { newFirm } from "../../test/support/firm";
import { newHousehold } from "../../test/support/household";
import { notifications } from "../src/device/notifications";
import { storage } from "../src/device/storage";
import { deviceShelf } from "../src/hooks/useStored";
import { createClient } from "../src/offline/client";
import { startBackgroundSync } from "../src/services/backgroundSync";
import { createPushChannel } from "../src/services/pushChannel";
import { expectText, pressButton, typeText, waitUntilSynced } from "./interactions";
import { launchApp } from "./launchApp";
import { setAirplaneMode } from "./nativeNetworking";
import { centre, resetCentre } from "./notificationCentre";
import { openApp } from "./openApp";
import { server } from "./remoteServer";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));
jest.mock("../src/offline/client", () => ({
  createClient: jest.fn(jest.requireActual("../src/offline/client").createClient),
}));

const runBackgroundTask = async () => {
  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
};

const openAndCloseApp = async (account) => {
  await openApp(account);
  screen.unmount();
};

const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });

beforeEach(async () => {
  resetCentre({ permission: { status: "granted" } });
  await startBackgroundSync({
    defaultUrl: server.url,
    pushChannel: createPushChannel({ notifications, storage }),
  });
});

test("the task is registered with the system", () =>
  expect(registerTaskAsync).toHaveBeenCalledWith("sync", { minimumInterval: 15 }));

test("the app listens for changes in the foreground, and not in the background", async () => {
  const { owner, item } = await newHousehold(server);
  const initialState = AppState.currentState;
  const countOpenStreams = () =>
    fetch.mock.calls.filter(([, { signal }]) => !signal.aborted).length;
  await openApp(owner, `items/${item.id}`);
  await setAppState("background");
  expect(countOpenStreams()).toBe(0);

  await setAppState("active");
  AppState.currentState = initialState;
  for (const name of ["Boiler", "Heat pump"]) {
    await owner.update(`/items/${item.id}`, { name });
    await screen.findAllByText(name);
  }
  expect([fetch.mock.calls.length, countOpenStreams()]).toEqual([2, 1]);
});

test("work that was queued offline is sent while the app is closed", async () => {
  const { owner, item } = await newHousehold(server);
  await openApp(owner, `edit/item?id=${item.id}`);
  setAirplaneMode(true);
  await typeText("Name", "Attic furnace");
  await pressButton("Save");
  await waitFor(() => expect(screen.queryByText("Save")).toBeNull());
  screen.unmount();
  setAirplaneMode(false);

  await runBackgroundTask();
  expect((await owner.read(`/items/${item.id}`)).name).toBe("Attic furnace");
});

test("a task that was added elsewhere gets its reminders", async () => {
  const { owner, item } = await newHousehold(server);
  await openAndCloseApp(owner);
  await owner.create("/tasks", {
    itemId: item.id,
    title: "Bleed radiators",
    intervalDays: 90,
    leadDays: 7,
  });

  await runBackgroundTask();
  expect(centre.waiting.map(({ content }) => content.title)).toEqual([
    "Bleed radiators",
    "Bleed radiators",
  ]);
});

test("a new job is announced once", async () => {
  const firm = await newFirm(server);
  const technician = await firm.addTechnician();
  await openAndCloseApp(technician);
  const job = await firm.jobAt("scheduled", { technicianId: technician.user.id });
  await server.runBackgroundJobs();

  await runBackgroundTask();
  await runBackgroundTask();
  expect(centre.shown.map(({ content }) => content.data)).toMatchObject([
    { kind: "jobAssigned", recordId: job.id },
  ]);
});

test("an app that opens during the task shares its client, which stays open", async () => {
  const { owner, home } = await newHousehold(server);
  await openAndCloseApp(owner);
  createClient.mockClear();

  // Scheduling is the task's last step.
  jest.spyOn(notifications, "schedule").mockImplementationOnce(() => {
    launchApp({ initialUrl: "tendbook://app/equipment" });
    return waitUntilSynced();
  });
  await runBackgroundTask();

  expect(createClient).toHaveBeenCalledTimes(1);
  await owner.create("/items", { propertyId: home.id, name: "Boiler", category: "hvac" });
  await expectText("Boiler");
});

test("a signed-out phone opens no client", async () => {
  await deviceShelf.write([["session", null]]);
  createClient.mockClear();
  await runBackgroundTask();
  expect(createClient).not.toHaveBeenCalled();
});
