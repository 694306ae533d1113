import { DAY } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { openDevice, openSyncedDevice } from "../../../test/support/device.js";
import { newHousehold } from "../../../test/support/household.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { MARK_RETENTION_DAYS, sweepFeedMarks } from "../../sync/cursors.js";
import { PAGE_ROWS } from "../../sync/feedReader.js";
import { appendToFeeds } from "../../sync/feedWriter.js";

describe.each(STORES)("on %s", (storeKind) => {
  const server = useServer(storeKind);

  const sweepAfterDays = (dayCount) => {
    server.parts.clock.advance(dayCount * DAY);
    return sweepFeedMarks(server.parts);
  };

  const purgeItem = async (owner, { id }) => {
    await owner.delete(`/items/${id}`);
    await owner.create(`/items/${id}/purge`);
  };

  describe("feed marks", () => {
    test("are kept for the retention period after they are replaced, however old", async () => {
      const { owner, home, item } = await newHousehold(server);
      const cursors = { [home.scope]: (await owner.create("/sync")).feeds[home.scope].cursor };
      await sweepAfterDays(200);
      await owner.update(`/items/${item.id}`, { room: "Attic" });

      await sweepAfterDays(MARK_RETENTION_DAYS - 1);
      expect(await owner.create("/sync", { cursors })).not.toHaveProperty("reset");
      await sweepAfterDays(2);
      expect(await server.rows("feedMarks", { audience: home.scope })).toEqual([]);
    });

    test("that were swept cost a device none of its work, and double none", async () => {
      const { owner, home, item } = await newHousehold(server);
      const device = await openSyncedDevice(server, owner);
      await device.run("editItem", { id: item.id, room: "Acknowledged" });
      await device.sync();
      await device.run("addItem", { propertyId: home.id, name: "Reply lost" });
      device.link.losesReplies = true;
      await device.sync();
      await device.run("addItem", { propertyId: home.id, name: "Unsent" });
      await owner.update(`/items/${item.id}`, { room: "Attic" });
      await sweepAfterDays(365);

      device.link.losesReplies = false;
      await device.sync();

      const items = await owner.list("/items");
      expect(items).toMatchObject([{ room: "Attic" }, { name: "Reply lost" }, { name: "Unsent" }]);
      expect(device.view.find("items")).toHaveLength(3);
      expect(device.unsent()).toEqual([]);
    });
  });

  describe("a first sync", () => {
    test("does not mention a purged row", async () => {
      const { owner, item } = await newHousehold(server);
      await purgeItem(owner, item);
      expect(JSON.stringify(await owner.create("/sync"))).not.toContain(item.id);
    });

    test("of several pages mentions only the rows that were purged while it ran", async () => {
      const { owner, home, item } = await newHousehold(server);
      const audience = home.scope;
      const buildUpdate = () => ({ audience, table: "tasks", id: newId(), json: "{}" });
      const padding = Array.from({ length: PAGE_ROWS + 100 }, buildUpdate);
      const { store, clock } = server.parts;
      await store.write([audience], (tx) => appendToFeeds(tx, padding, clock.now()));
      await purgeItem(owner, await owner.create("/items", { propertyId: home.id, name: "Fan" }));

      const firstPage = (await owner.create("/sync")).feeds[audience];
      await purgeItem(owner, item);
      const { feeds } = await owner.create("/sync", { cursors: { [audience]: firstPage.cursor } });

      expect(firstPage.rows.items).toMatchObject([{ id: item.id }]);
      expect(feeds[audience].rows.tasks).not.toHaveLength(0);
      expect(feeds[audience].removed.items).toEqual([item.id]);
    });

    test("erases a purged row that another tab had stored", async () => {
      const { owner, item } = await newHousehold(server);
      const laterTab = await openDevice(server, owner);
      const { disk } = laterTab;
      await openSyncedDevice(server, owner, { disk });
      await purgeItem(owner, item);
      await laterTab.sync();
      expect((await openDevice(server, owner, { disk })).view.find("items")).toEqual([]);
    });
  });
});
