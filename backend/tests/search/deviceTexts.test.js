import { openSyncedDevice } from "../../../test/support/device.js";
import { newHousehold } from "../../../test/support/household.js";
import { addManual } from "../../../test/support/manual.js";
import { newRental } from "../../../test/support/rental.js";
import { addReadManual } from "../../../test/support/search.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

describe("a device", () => {
  const downloadTexts = async (account) => {
    const device = await openSyncedDevice(server, account);
    await device.texts.download();
    return device;
  };

  test("fetches no text in a sync, and keeps what it fetches afterwards", async () => {
    const { owner, item } = await newHousehold(server);
    const { mediaKey } = await addReadManual(server, owner, item);
    const device = await openSyncedDevice(server, owner);
    expect(await device.texts.loadText(mediaKey)).toBeNull();

    await device.texts.download();
    device.link.online = false;
    expect((await device.texts.loadText(mediaKey)).pages[9]).toContain("E:24");
  });

  test("asks for a pending text again after a delay, and not before", async () => {
    const { owner, item } = await newHousehold(server);
    const { mediaKey } = await addManual(owner, item);
    let time = Date.now();
    const { texts } = await openSyncedDevice(server, owner, { now: () => time });
    await texts.download();
    await server.parts.worker.extractTexts();
    await texts.download();
    expect(await texts.loadIndex(mediaKey)).toBeNull();

    time += 60_000;
    await texts.download();
    expect(await texts.loadIndex(mediaKey)).not.toBeNull();
  });

  test("rebuilds an index of another version from the stored text", async () => {
    const { owner, item } = await newHousehold(server);
    const { mediaKey } = await addReadManual(server, owner, item);
    const { disk, texts } = await downloadTexts(owner);
    await disk.fileStore.put(`${mediaKey}.index`, { bytes: '{"version":0}' });
    expect((await texts.loadIndex(mediaKey)).keys).toContain("e24");
  });

  test.each([
    [
      "the item is unshared",
      ({ landlord, shared }) => landlord.update(`/items/${shared.id}`, { sharedWithTenant: false }),
    ],
    [
      "the tenant is removed",
      ({ landlord, tenant }) => landlord.delete(`/memberships/${tenant.membership.id}`),
    ],
    [
      "the document is deleted",
      ({ landlord, manual }) => landlord.delete(`/documents/${manual.id}`),
    ],
    ["its user signs out", ({ device }) => device.forget()],
  ])("erases a text when %s", async (_, endAccess) => {
    const rental = await newRental(server);
    const manual = await addReadManual(server, rental.landlord, rental.shared);
    const device = await downloadTexts(rental.tenant);
    expect(device.disk.blobs.size).toBe(2);

    await endAccess({ ...rental, manual, device });
    await device.sync();
    await device.texts.downloadNow();
    expect(device.disk.blobs.size).toBe(0);
  });
});
