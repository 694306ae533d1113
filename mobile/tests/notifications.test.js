import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { notifications } from "../src/device/notifications";
import { centre, resetCentre } from "./notificationCentre";
import { openApp, tours } from "./openApp";

const { session } = tours[0];
const GRANTED = { status: "granted", canAskAgain: true };

const waitingFor = (title) => centre.waiting.filter(({ content }) => content.title === title);

test("reminders outlast the app, and a tap launches it on the task", async () => {
  resetCentre();
  await openApp(session, "tasks");
  expect(centre.permission.status).toBe("undetermined");
  fireEvent.press(await screen.findByText("Allow"));
  await waitFor(() => expect(waitingFor("Clean vent pipe")).toHaveLength(2));
  screen.unmount();

  const [request] = waitingFor("Clean vent pipe");
  expect(new Date(request.trigger.date).getHours()).toBe(9);
  resetCentre({ permission: GRANTED, launchedBy: request });
  await openApp(session);
  expect(await screen.findByText("Mark done")).toBeOnTheScreen();
  expect(screen.getByText("Clean vent pipe")).toBeOnTheScreen();
});

test("a refusal gets the banner, though Android would let the app ask again", async () => {
  resetCentre({ answer: { status: "denied", canAskAgain: true } });
  await openApp(session, "tasks");
  fireEvent.press(await screen.findByText("Allow"));
  expect(await screen.findByText("Notifications are turned off")).toBeOnTheScreen();
});

test("a final refusal leads to the system's settings", async () => {
  resetCentre({ permission: { status: "denied", canAskAgain: false } });
  await openApp(session, "tasks");
  fireEvent.press(await screen.findByText("Open device settings"));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a signed-out phone holds no reminders", async () => {
  resetCentre({ waiting: [{ identifier: "1/old" }], shown: [{}] });
  await openApp(null);
  await waitFor(() => expect(centre).toMatchObject({ waiting: [], shown: [] }));
});

test("a refill leaves in place what is unchanged, or due but not yet delivered", async () => {
  resetCentre();
  const inHours = (title, hours) => ({ title, about: {}, at: Date.now() + hours * 3_600_000 });
  const kept = inHours("Kept", 1);
  await notifications.schedule([inHours("Late", -1), kept, inHours("Done", 2)]);
  await notifications.schedule([inHours("New", 3), kept]);
  expect(centre.waiting.map(({ content }) => content.title)).toEqual(["Late", "Kept", "New"]);
});
