import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { makePhoto } from "../../../test/support/files.js";
import { useServer } from "../../../test/support/server.js";
import { sheetsOf } from "../../../test/support/sheets.js";

// The memory store runs one transaction at a time, so a paused one would block the label's request.
const server = useServer("postgres");

afterEach(() => jest.restoreAllMocks());

/** Pauses the next write of items. Resolves, once it is paused, to the function that resumes it. */
const pauseItemWrite = () =>
  new Promise((resolvePaused) => {
    const { store } = server.parts;
    const { write } = store;
    const spy = jest.spyOn(store, "write").mockImplementation((lockKeys, work) =>
      write(lockKeys, (tx) => {
        const insert = async (table, rows) => {
          if (table === "items") {
            spy.mockRestore();
            await new Promise(resolvePaused);
          }
          return tx.insert(table, rows);
        };
        return work({ ...tx, insert });
      }),
    );
  });

const prepareImport = async () => {
  const owner = await server.signIn();
  const { id: propertyId } = await owner.create("/properties", { name: "Home" });
  return () => sheetsOf(owner, { propertyId }).save("Name,Room\nBoiler,Basement");
};

const prepareRestore = async () => {
  const [owner, heir] = [await server.signIn(), await server.signIn()];
  const { id: propertyId } = await owner.create("/properties", { name: "Home" });
  await owner.create("/items", { propertyId, name: "Boiler" });
  const { bytes } = await exportOf(owner);
  return () => restoreTo(heir, bytes);
};

test.each([
  ["import", prepareImport],
  ["restore", prepareRestore],
])("a label is read while another account's %s is being written", async (name, prepareUpload) => {
  const sendUpload = await prepareUpload();
  const reader = await server.signIn();
  const finishingOrder = [];

  const paused = pauseItemWrite();
  const upload = sendUpload()
    .expect(200)
    .then(() => finishingOrder.push(name));
  const resumeWrite = await paused;
  await reader.sendFile("/labels/read", await makePhoto()).expect(200);
  finishingOrder.push("label");
  resumeWrite();
  await upload;

  expect(finishingOrder).toEqual(["label", name]);
});
