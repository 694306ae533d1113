import { Refusal } from "@tendbook/domain/errors/refusal.js";
import {
  applyLabel,
  keepPhoto,
  prependValues,
  READINGS,
  readLater,
  readWaitingLabels,
} from "@tendbook/mobile/src/services/labelReadings.js";
import { openDevice } from "./support/device.js";
import { pickedPhoto } from "./support/files.js";
import { newHousehold } from "./support/household.js";
import { useServer } from "./support/server.js";

describe("a second label", () => {
  const BLANK = { name: "", brand: "", model: "", serial: "", labelPhotos: [], automaticName: "" };
  const FIRST = { values: { brand: "Rheem", model: "XE50" }, photo: { key: "first" } };
  const SECOND = { values: { brand: "Trane", model: "S9V2" }, photo: { key: "second" } };
  const scanLabel = (values, label) => ({ ...values, ...applyLabel(values, label) });

  test("adds its photo to the first", () => {
    const { labelPhotos } = [FIRST, SECOND].reduce(scanLabel, BLANK);
    expect(labelPhotos.map(({ key }) => key)).toEqual(["first", "second"]);
  });

  test("replaces an automatic name", () =>
    expect([FIRST, SECOND].reduce(scanLabel, BLANK).name).toBe("Trane S9V2"));

  test("keeps a typed name", () =>
    expect(scanLabel({ ...scanLabel(BLANK, FIRST), name: "Attic" }, SECOND).name).toBe("Attic"));
});

test("a stored reading that has no type or date gets empty lists", () => {
  const storedSuggestions = { brand: [], model: ["XE50"], serial: [] };
  expect(prependValues({}, storedSuggestions)).toMatchObject({ type: [], manufactureDate: [] });
});

describe("while the label reader answers 503", () => {
  const SYNC_INTERVAL_SECONDS = 3;
  const SUGGESTIONS = { brand: [], model: ["XE50"], serial: [] };
  const server = useServer("postgres");
  let client, seconds, uploadTimes, isBusy;

  const syncUntil = async (endSeconds) => {
    for (; seconds <= endSeconds; seconds += SYNC_INTERVAL_SECONDS)
      await readWaitingLabels(client, () => seconds * 1000);
  };

  beforeEach(async () => {
    [seconds, uploadTimes, isBusy] = [0, [], true];
    server.parts.textReader.readLabel = async () => {
      uploadTimes.push(seconds);
      if (isBusy) throw new Refusal(503, "busy");
      return SUGGESTIONS;
    };
    const { owner, item } = await newHousehold(server);
    const device = await openDevice(server, owner);
    client = { ...device, fileStore: device.disk.fileStore };
    await client.sync();
    const photo = await pickedPhoto();
    await client.runAll([keepPhoto(item.id, photo)]);
    await readLater(client, item.id, photo);
  });

  test("the reading records the cause", async () => {
    await syncUntil(0);
    expect(client.view.find(READINGS)).toMatchObject([{ failure: { code: "busy" } }]);
  });

  test("the delay between uploads doubles", async () => {
    await syncUntil(300);
    expect(uploadTimes).toEqual([0, 30, 90, 210]);
  });

  test("the label is read once the reader recovers", async () => {
    await syncUntil(0);
    isBusy = false;
    await syncUntil(30);
    expect(client.view.find(READINGS)).toMatchObject([{ suggestions: SUGGESTIONS }]);
  });
});
