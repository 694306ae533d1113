// The specification's twelve acceptance checks, against the real server.

import { dateIn, plusDays, plusMonths } from "@tendbook/domain/utils/dates.js";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Share } from "react-native";
import { newEmail } from "../../test/support/account";
import { makePhoto } from "../../test/support/files";
import { newFirm } from "../../test/support/firm";
import { newHousehold } from "../../test/support/household";
import { newRental } from "../../test/support/rental";
import {
  chooseRadio,
  expectText,
  findField,
  openTab,
  pickDate,
  pressButton,
  selectOption,
  signOnPad,
  typeText,
  waitUntilSynced,
} from "./interactions";
import { setAirplaneMode } from "./nativeNetworking";
import { openApp } from "./openApp";
import { createAsset } from "./pickedAssets";
import { server } from "./remoteServer";

const mockRequestCameraPermission = jest.fn();

jest.mock("expo-camera", () => ({
  ...jest.requireActual("expo-camera"),
  useCameraPermissions: () => [null, mockRequestCameraPermission],
}));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

const SERIAL = "CX1234567";

const getDateInDays = (days) =>
  plusDays(dateIn(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone), days);

const createPhotoAsset = async () => createAsset("photo.jpg", new Uint8Array(await makePhoto()));

const choosePhoto = async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [await createPhotoAsset()] });
  await pressButton("Choose photo");
};

test("check 1: a fresh account opens on an empty Home", async () => {
  const email = newEmail();
  await openApp(null);
  await typeText("E-mail address", email);
  await pressButton("Send code");
  await expectText("Check your e-mail");
  await typeText("Code", await server.readMailedCode(email));
  await pressButton("Sign in");
  await pressButton("Not now");

  await expectText("Add your first home");
  await waitUntilSynced();
  expect(screen.queryByText(/Alder Street|Furnace/)).toBeNull();
});

test("check 2: a heater installed three years ago shows its age and is found", async () => {
  const { owner } = await newHousehold(server);
  await openApp(owner);
  await pressButton("Add item");
  await selectOption("Category", "Water heater");
  await typeText("Name", "Garage heater");
  await pickDate("Install date", plusMonths(getDateInDays(0), -36));
  await pressButton("Save");
  await expectText("3 years");

  await pressButton("Back");
  await pressButton("Search");
  await typeText("Name, model, size or error code", "garage");
  await expectText("Garage heater");
  await waitFor(() => expect(screen.queryByText("Furnace")).toBeNull());
});

test("check 3: a Code128 fills the serial, which is saved only once confirmed", async () => {
  mockRequestCameraPermission.mockResolvedValue({ granted: true });
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockImplementation(createPhotoAsset);
  const scanLabel = async () => {
    await pressButton("Scan label");
    await expectText("Take photo");
    fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", {
      type: "code128",
      data: SERIAL,
    });
    await screen.findByDisplayValue(SERIAL);
  };
  const { owner } = await newHousehold(server);
  const listSerials = async () => (await owner.list("/items")).map(({ serial }) => serial);
  await openApp(owner);
  await pressButton("Add item");

  await scanLabel();
  await pressButton("Close");
  await pressButton("Discard");
  expect(await findField("Serial number")).toHaveDisplayValue("");

  await scanLabel();
  await pressButton("Confirm");
  expect(await findField("Serial number")).toHaveDisplayValue(SERIAL);
  expect(await listSerials()).not.toContain(SERIAL);
  await pressButton("Save");
  await waitFor(async () => expect(await listSerials()).toContain(SERIAL));
});

test("check 4: a denied camera is explained, and the fields still work", async () => {
  mockRequestCameraPermission.mockResolvedValue({ granted: false });
  const { owner } = await newHousehold(server);
  await openApp(owner);
  await pressButton("Add item");
  await pressButton("Scan label");
  await expectText("Tendbook may not use the camera");

  await typeText("Name", "Heater");
  await typeText("Serial number", SERIAL);
  await pressButton("Save");
  await expectText(SERIAL);
});

test("check 5: the suggested filter task is due in 90 days", async () => {
  const { owner, item } = await newHousehold(server);
  await openApp(owner, `items/${item.id}`);
  await openTab("Maintenance");
  await pressButton("Build a plan");
  await expectText("Replace filter every 90 days");
  await pressButton("Accept: Replace filter");

  await waitFor(async () =>
    expect(await owner.list("/tasks")).toMatchObject([
      { title: "Replace filter", intervalDays: 90, leadDays: 7, nextDueDate: getDateInDays(90) },
    ]),
  );
});

test("check 6: a task done with a photo enters History and moves on", async () => {
  const { owner, item } = await newHousehold(server);
  const task = await owner.create("/tasks", {
    itemId: item.id,
    title: "Oil the fan",
    intervalDays: 45,
    nextDueDate: getDateInDays(0),
  });
  await openApp(owner, `items/${item.id}`);
  await openTab("Maintenance");
  await pressButton("Mark done: Oil the fan");
  await choosePhoto();
  await screen.findByLabelText("Remove photo 1");
  await pressButton("Save");

  await openTab("History");
  await pressButton(/^Oil the fan/);
  expect(await screen.findByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
  await waitUntilSynced();
  const [record] = await owner.list("/service-records");
  expect((await owner.get(`/media/${record.photoKeys[0]}`)).type).toBe("image/jpeg");
  expect((await owner.read(`/tasks/${task.id}`)).nextDueDate).toBe(getDateInDays(45));
});

test("check 7: a 7-day link shows the last service and no costs, until it is revoked", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  const { owner, item } = await newHousehold(server);
  await owner.update(`/items/${item.id}`, { price: "4350.25" });
  await owner.create("/service-records", {
    itemId: item.id,
    date: getDateInDays(-30),
    summary: "New igniter",
    cost: "185.75",
  });
  await openApp(owner, `items/${item.id}`);
  await pressButton("Share");
  await chooseRadio("7 days");
  await pressButton("Create link");
  await waitFor(() => expect(share).toHaveBeenCalled());
  await waitUntilSynced();
  expect((await owner.list("/share-links"))[0].expiresAt).toContain(
    plusDays(dateIn(Date.now(), "UTC"), 7),
  );

  const path = share.mock.lastCall[0].message.replace(server.url, "");
  const readPublicPage = async () => (await server.anonymous.get(path).accept("html")).text;
  const openPage = await readPublicPage();
  expect(openPage).toContain("Furnace");
  expect(openPage).toContain("New igniter");
  expect(openPage).not.toMatch(/185\.75|350\.25/);

  screen.unmount();
  await openApp(owner, "more");
  await pressButton(/^Share links/);
  await pressButton("Revoke the link to Furnace");
  await pressButton("Revoke");
  await expectText("Revoked");
  const revokedPage = await readPublicPage();
  expect(revokedPage).toContain("This link is no longer available");
  expect(revokedPage).not.toContain("Furnace");
});

test("check 8: a tenant sees only the shared item, and it is read-only", async () => {
  const { tenant } = await newRental(server);
  await openApp(tenant);
  await openTab("Equipment");
  await expectText("Dishwasher");
  expect(screen.queryByText("Water heater")).toBeNull();

  await pressButton(/^Dishwasher/);
  await expectText("Landlord's · read-only");
  for (const tab of ["Info", "Documents", "Maintenance", "History"]) {
    await openTab(tab);
    expect(
      screen.queryAllByRole("button", { name: /Edit item|Delete|Choose|Build|Log work/ }),
    ).toHaveLength(0);
  }
});

test("check 9: a job is completed only once it is signed, and totals 33.00", async () => {
  const { admin, jobAt } = await newFirm(server);
  const job = await jobAt("in_progress");
  await openApp(admin, `jobs/${job.id}`);
  await pressButton("Complete");
  await expectText("The customer must sign before the job can be completed.");
  expect((await admin.read(`/jobs/${job.id}`)).status).toBe("in_progress");

  await pressButton("Get signature");
  await signOnPad();
  await pressButton("Complete");
  await expectText("Completed");
  await expectText("$33.00");
  await waitUntilSynced();
  expect(await admin.read(`/jobs/${job.id}`)).toMatchObject({
    status: "completed",
    total: "33.00",
  });
});

test("check 10: a note and a photo added in airplane mode both sync, once", async () => {
  const note = "The igniter was cracked";
  const { addTechnician, jobAt } = await newFirm(server);
  const technician = await addTechnician();
  const job = await jobAt("in_progress", { technicianId: technician.user.id });
  const readJob = () => technician.read(`/jobs/${job.id}`);
  await openApp(technician, `jobs/${job.id}`);

  setAirplaneMode(true);
  await pressButton("Add note");
  await typeText("Note", note);
  await pressButton("Save");
  await choosePhoto();
  await screen.findByRole("button", { name: "Photo 1" });
  expect(await readJob()).toMatchObject({ notes: "", photoKeys: [] });

  setAirplaneMode(false);
  await waitUntilSynced();
  expect(await readJob()).toMatchObject({ notes: note, photoKeys: [expect.any(String)] });
  expect(screen.getAllByText(note)).toHaveLength(1);
});

test("check 11: a warranty that ends in 20 days shows as expiring", async () => {
  const { owner, item } = await newHousehold(server);
  await openApp(owner, `items/${item.id}`);
  await pressButton("Add warranty");
  await pickDate("Start date", "2024-01-15");
  await pickDate("End date", getDateInDays(20));
  await pressButton("Save");
  await expectText("Expiring");
});

test("check 12: an invoiced line cannot be edited, and cancel-and-reissue is offered", async () => {
  const { admin, jobAt } = await newFirm(server, { customer: { email: null } });
  const job = await jobAt("invoiced");
  await openApp(admin, `jobs/${job.id}`);
  await pressButton(/^Igniter/);
  await expectText("An invoice cannot be edited");
  expect(screen.queryByLabelText("Quantity")).toBeNull();

  await pressButton("Cancel and reissue");
  await expectText("Void");
  await pressButton(/^Igniter/);
  expect(await findField("Quantity")).toHaveDisplayValue("2");
});
