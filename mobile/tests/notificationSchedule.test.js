import { DAY } from "@tendbook/domain/utils/dates.js";

const mockSystem = { requests: new Map(), alarms: new Set(), scheduleCount: 0 };

// Android stores a request and sets its alarm separately. A force stop clears only the alarms.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => null,
  getAllScheduledNotificationsAsync: async () => [...mockSystem.requests.values()],
  scheduleNotificationAsync: async (request) => {
    mockSystem.requests.set(request.identifier, request);
    mockSystem.alarms.add(request.identifier);
    mockSystem.scheduleCount += 1;
  },
  cancelScheduledNotificationAsync: async (identifier) => {
    mockSystem.requests.delete(identifier);
    mockSystem.alarms.delete(identifier);
  },
}));

jest.mock("react-i18next", () => ({ getI18n: () => ({ t: (key) => key }) }));

/** Returns the notifications module as a new app process loads it. */
const launchApp = () => {
  jest.resetModules();
  return jest.requireActual("../src/device/notifications").notifications;
};

const createMessage = (title, daysFromNow) => ({
  title,
  about: {},
  at: Date.now() + daysFromNow * DAY,
});

beforeEach(() => {
  Object.assign(mockSystem, { requests: new Map(), alarms: new Set(), scheduleCount: 0 });
});

test("an unchanged message is scheduled once per launch", async () => {
  const { schedule } = launchApp();
  const messages = [createMessage("Replace filter", 1)];
  await schedule(messages);
  await schedule(messages);
  expect(mockSystem.scheduleCount).toBe(1);
});

test("alarms cancelled by a force stop are restored on the next launch", async () => {
  const messages = [createMessage("Replace filter", 1)];
  await launchApp().schedule(messages);
  mockSystem.alarms.clear();
  await launchApp().schedule(messages);
  expect(mockSystem.alarms.size).toBe(1);
});

test("a request that is more than a day overdue is removed", async () => {
  const { schedule } = launchApp();
  await schedule([createMessage("Never delivered", -2)]);
  await schedule([]);
  expect(mockSystem.requests.size).toBe(0);
});
