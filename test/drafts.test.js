import { readdirSync, readFileSync } from "node:fs";
import { unique } from "@tendbook/domain/utils/lists.js";
import { createDraftStore } from "@tendbook/mobile/src/services/drafts/draftStore.js";
import { createFormDraft } from "@tendbook/mobile/src/services/drafts/formDraft.js";
import { openDevice } from "./support/device.js";
import { pickedPhoto } from "./support/files.js";
import { newHousehold } from "./support/household.js";
import { useServer } from "./support/server.js";

const ROUTE = { name: "LogEntry", params: { itemId: "furnace", scan: true } };
const BLANK = { summary: "", notes: "", photoKeys: [], newPhotos: [] };

const server = useServer("postgres");
let owner, item, app;

const startApp = async (account, disk) => {
  const device = await openDevice(server, account, { disk });
  const store = createDraftStore({ client: device, storage: device.disk.storage });
  await store.open();
  const openForm = ({ record = {}, blank = BLANK, pinnedFields, ...location } = {}) => {
    const draft = createFormDraft(
      { store, route: ROUTE, workspaceId: "home", formName: "entry", ...location },
      record,
      { ...blank, ...record },
      pinnedFields,
    );
    const edit = (changes) => draft.update({ values: { ...draft.startValues, ...changes } });
    return { ...draft, edit };
  };
  return { device, store, openForm };
};

const restartApp = async (account = owner) => {
  app = await startApp(account, app.device.disk);
};

beforeEach(async () => {
  ({ owner, item } = await newHousehold(server));
  app = await startApp(owner);
});

describe("a restored draft", () => {
  test("keeps a later change to a field that it did not edit", async () => {
    await app.openForm({ record: { summary: "Belt", notes: "Old" } }).edit({ summary: "New belt" });
    await restartApp();
    const { startValues } = app.openForm({ record: { summary: "Belt", notes: "By a partner" } });
    expect(startValues).toMatchObject({ summary: "New belt", notes: "By a partner" });
  });

  test("keeps the default that a pinned field had when the draft was begun", async () => {
    const openOn = (date) => app.openForm({ record: { date }, pinnedFields: ["date"] });
    await openOn("2027-01-06").edit({ summary: "New belt" });
    await restartApp();
    expect(openOn("2027-01-09").startValues.date).toBe("2027-01-06");
  });

  test("keeps the owner's choices for outsiders through further edits", async () => {
    const choices = { "tenant/Key under the mat": { shown: false, rewording: null } };
    const form = app.openForm();
    await form.update({ choices });
    await form.edit({ summary: "New belt" });
    await restartApp();
    await app.openForm().edit({ notes: "Worn" });
    await restartApp();
    expect(app.openForm().restoredChoices).toEqual(choices);
  });

  test("reports as seen the value that its author saw", async () => {
    await app.openForm({ record: { summary: "Belt" } }).edit({ summary: "New belt" });
    await restartApp();
    const form = app.openForm({ record: { summary: "By a partner" } });
    expect(form.getEdits(form.startValues)).toEqual({
      changes: { summary: "New belt" },
      seen: { summary: "Belt" },
    });
  });

  test("removes its own photo, and not one that was added meanwhile", async () => {
    await app.openForm({ record: { photoKeys: ["a", "b"] } }).edit({ photoKeys: ["b"] });
    await restartApp();
    const { startValues } = app.openForm({ record: { photoKeys: ["a", "b", "c"] } });
    expect(startValues.photoKeys).toEqual(["b", "c"]);
  });

  test("is found after a reload has turned the route's params into strings", async () => {
    await app.openForm().edit({ summary: "New belt" });
    const route = { name: "LogEntry", params: { scan: "true", itemId: "furnace" } };
    expect(app.openForm({ route }).startValues.summary).toBe("New belt");
  });

  test("is found after an update has given its form another field", async () => {
    await app.openForm().edit({ summary: "New belt" });
    await restartApp();
    const { startValues } = app.openForm({ blank: { ...BLANK, cost: "" } });
    expect(startValues).toMatchObject({ summary: "New belt", cost: "" });
  });

  test("has a photo that survives cleanup and reaches the server", async () => {
    const photo = await pickedPhoto();
    await app.openForm().edit({ newPhotos: [photo] });
    await restartApp();
    await app.device.sync();
    await Promise.all([app.device.tidy(), app.store.releaseUnusedFiles()]);
    const input = { itemId: item.id, type: "photo", mediaKey: photo.key };
    await app.device.run("addDocument", input, { files: app.openForm().startValues.newPhotos });
    await app.device.sync();
    expect(await owner.read(`/media/${photo.key}`)).toEqual(photo.content.bytes);
  });
});

describe("a draft is not restored", () => {
  test("for another record", async () => {
    await app.openForm().edit({ summary: "New belt" });
    const route = { name: "LogEntry", params: { itemId: "dryer", scan: true } };
    expect(app.openForm({ route }).startValues).toEqual(BLANK);
  });

  test("in another form with the same fields", async () => {
    await app.openForm({ formName: "reply" }).edit({ summary: "On my way" });
    expect(app.openForm({ formName: "reopen" }).startValues).toEqual(BLANK);
  });

  test("in another workspace, if its route has no params", async () => {
    const route = { name: "JobEditor" };
    await app.openForm({ route, workspaceId: "first" }).edit({ summary: "No heat" });
    expect(app.openForm({ route, workspaceId: "second" }).startValues).toEqual(BLANK);
  });

  test("for another user of the device", async () => {
    await app.openForm().edit({ summary: "New belt" });
    await restartApp(await server.signIn());
    expect(app.store.getAll()).toEqual([]);
  });

  test("once its edits are undone", async () => {
    const form = app.openForm();
    await form.edit({ summary: "New belt" });
    await form.edit({ summary: "" });
    await restartApp();
    expect(app.store.getAll()).toEqual([]);
  });
});

describe("when the app is killed during a save", () => {
  beforeEach(() => app.device.sync());

  const saveEntry = () =>
    app.device.run("logService", { itemId: item.id, date: "2024-05-01", summary: "New belt" });

  /** Runs `steps` as the start of a save that never finishes. */
  const interruptSave = async (steps) => {
    const form = app.openForm();
    await form.edit({ summary: "New belt" });
    await new Promise((resolve, reject) => {
      form.submit(() => new Promise(() => steps().then(resolve, reject)));
    });
    await restartApp();
  };

  test("a draft whose entry is in the outbox is removed", async () => {
    await interruptSave(saveEntry);
    expect(app.store.getAll()).toEqual([]);
  });

  test("a draft whose entry has reached the server is removed", async () => {
    await interruptSave(() => saveEntry().then(app.device.sync));
    expect(app.store.getAll()).toEqual([]);
  });

  test("a draft with no entry yet is kept", async () => {
    await interruptSave(async () => {});
    expect(app.openForm().startValues.summary).toBe("New belt");
  });

  test("input that follows an earlier save of the same form is kept", async () => {
    const form = app.openForm();
    await form.edit({ summary: "New belt" });
    await form.submit(saveEntry);
    await form.edit({ summary: "New filter" });
    await restartApp();
    expect(app.openForm().startValues.summary).toBe("New filter");
  });
});

test("a discarded draft's photo leaves the device", async () => {
  const form = app.openForm();
  await form.edit({ newPhotos: [await pickedPhoto()] });
  await form.remove();
  await app.store.releaseUnusedFiles();
  expect(app.device.disk.blobs.size).toBe(0);
});

test("a photo that finishes loading after a discard does not bring the draft back", async () => {
  const form = app.openForm();
  await form.edit({ summary: "New belt" });
  await form.close();
  await form.edit({ newPhotos: [await pickedPhoto()] });
  expect(app.store.getAll()).toEqual([]);
});

test("drafts and their photos are erased with the account", async () => {
  await app.openForm().edit({ summary: "New belt", newPhotos: [await pickedPhoto()] });
  await app.device.erase();
  const { texts, blobs } = app.device.disk;
  expect([...texts.keys(), ...blobs.keys()]).toEqual([]);
});

test("typing does not make the screens select their records again", async () => {
  const { revision } = app.device.status.get();
  await app.openForm().edit({ summary: "New belt" });
  expect(app.device.status.get().revision).toBe(revision);
});

test("keystrokes that queue up are stored in one write", async () => {
  const { storage } = app.device.disk;
  const writes = [];
  storage.setMany = async (entries) => writes.push(...entries);
  const form = app.openForm();
  await Promise.all(["B", "Be", "Bel", "Belt"].map((summary) => form.edit({ summary })));
  expect(writes.map(([, text]) => JSON.parse(text).values)).toEqual([{ summary: "Belt" }]);
});

test("every form has a name of its own", () => {
  const source = new URL("../mobile/src/", import.meta.url);
  const names = readdirSync(source, { recursive: true })
    .filter((path) => path.endsWith(".js"))
    .map((path) => readFileSync(new URL(path, source), "utf8"))
    .flatMap((code) => [...code.matchAll(/useRecordForm\(\s*(?:"(\w+)")?/g)])
    .map(([, name]) => name);
  expect(names).toContain("reply");
  expect(names).toEqual(unique(names.filter(Boolean)));
});
