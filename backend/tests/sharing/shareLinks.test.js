import { DAY, MINUTE } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import pino from "pino";
import { readPdf } from "../../../test/pdfText.js";
import { openDevice } from "../../../test/support/device.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, usePrintingServer } from "../../../test/support/server.js";
import { hashToken } from "../../utils/tokens.js";

describe.each(STORES)("share links on %s", (store) => {
  const log = [];
  const server = usePrintingServer(store, {
    logger: pino({}, { write: (line) => log.push(line) }),
  });

  const open = ({ url }) => server.anonymous.get(new URL(url).pathname);
  const namesAt = async (link) =>
    (await open(link).accept("json")).body.items?.map(({ name }) => name);
  const share = (account, items, more) =>
    account.create("/share-links", { itemIds: items.map(({ id }) => id), ...more });

  test("the token is 32 bytes, and only its hash is kept", async () => {
    const { owner, item } = await newHousehold(server);
    const link = await share(owner, [item]);
    const token = link.url.split("/").at(-1);
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(await namesAt(link)).toEqual(["Furnace"]);

    const tables = ["shareLinks", "feedEntries", "receipts", "errands"];
    const kept = JSON.stringify([log, await Promise.all(tables.map((name) => server.rows(name)))]);
    expect(kept).toContain(hashToken(token));
    expect(kept).not.toContain(token);

    const sent = JSON.stringify([await owner.create("/sync"), await owner.list("/share-links")]);
    expect(sent).toContain(link.id);
    expect(sent).not.toContain(token);
  });

  test.each([7, 30, "90"])("a %s-day link ends on time", async (expiresInDays) => {
    const { owner, item } = await newHousehold(server);
    const link = await share(owner, [item], { expiresInDays });
    server.parts.clock.advance(expiresInDays * DAY - MINUTE);
    await open(link).expect(200);
    server.parts.clock.advance(MINUTE);
    await open(link).expect(404);
  });

  test.each([null, undefined])("an expiry of %s never comes", async (expiresInDays) => {
    const { owner, item } = await newHousehold(server);
    const link = await share(owner, [item], { expiresInDays });
    server.parts.clock.advance(5000 * DAY);
    await open(link).expect(200);
  });

  test.each([
    [{ itemIds: [] }, "itemIds"],
    [{ itemIds: Array.from({ length: 501 }, newId) }, "itemIds"],
    [{ expiresInDays: 0 }, "expiresInDays"],
    [{ expiresInDays: 14 }, "expiresInDays"],
    [{ expiresInDays: "soon" }, "expiresInDays"],
  ])("bad input %# names its field", async (input, field) => {
    const { owner, item } = await newHousehold(server);
    const { body } = await owner.post("/share-links", { itemIds: [item.id], ...input }).expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test.each(["html", "json"])(
    "expired, revoked and unknown links look alike as %s",
    async (type) => {
      const { owner, item } = await newHousehold(server);
      const expired = await share(owner, [item], { expiresInDays: 7 });
      const revoked = await share(owner, [item]);
      await owner.delete(`/share-links/${revoked.id}`).expect(200);
      server.parts.clock.advance(8 * DAY);

      const unknown = await open({ url: `${revoked.url}x` })
        .accept(type)
        .expect(404, /This link is no longer available/);
      await open(expired).accept(type).expect(404, unknown.text);
      await open(revoked).accept(type).expect(404, unknown.text);
    },
  );

  test.each(["", "abc/def"])(
    "the malformed token '%s' gets the unavailable page",
    async (token) => {
      await server.anonymous.get(`/public/share/${token}`).expect(404, /no longer available/);
    },
  );

  test("an item in the trash leaves the page, and returns with it", async () => {
    const { owner, home, item } = await newHousehold(server);
    const dryer = await owner.create("/items", { propertyId: home.id, name: "Dryer" });
    const [both, one] = [await share(owner, [item, dryer]), await share(owner, [item])];
    await owner.delete(`/items/${item.id}`);
    expect(await namesAt(both)).toEqual(["Dryer"]);
    await open(one).expect(404);
    await owner.post("/share-links", { itemIds: [item.id] }).expect(409);

    await owner.create(`/items/${item.id}/restore`);
    expect(await namesAt(both)).toEqual(["Furnace", "Dryer"]);
    await open(one).expect(200);
  });

  test("a tenant cannot share the landlord's items", async () => {
    const { tenant, shared, unshared } = await newRental(server);
    await tenant.post("/share-links", { itemIds: [shared.id] }).expect(409);
    await tenant.post("/share-links/stickers", { itemIds: [shared.id] }).expect(409);
    await tenant.post("/share-links", { itemIds: [unshared.id] }).expect(404);
  });

  test("a link ends with its maker's membership, even if they are invited back", async () => {
    const { owner, home, item, addCoOwner } = await newHousehold(server);
    const partner = await addCoOwner();
    const link = await share(partner, [item]);
    await open(link).expect(200);
    await owner.delete(`/memberships/${partner.membership.id}`);
    await open(link).expect(404);

    await owner.admit(partner, { scopeType: "property", scopeId: home.id, role: "owner" });
    await open(link).expect(404);
    await open(await share(partner, [item])).expect(200);
  });

  test("repeating the request that made a revoked link does not reopen it", async () => {
    const { owner, item } = await newHousehold(server);
    const request = { id: newId(), itemIds: [item.id] };
    const link = await owner.create("/share-links", request);
    await owner.delete(`/share-links/${request.id}`);
    await owner.post("/share-links", request).expect(409);
    await open(link).expect(404);
  });

  test("a device revokes a link again after the server is restored from a backup", async () => {
    const { owner, item } = await newHousehold(server);
    const link = await share(owner, [item]);
    const phone = await openDevice(server, owner);
    await phone.sync();
    const tables = ["shareLinks", "feedHeads", "feedMarks", "feedEntries", "receipts"];
    const backup = await Promise.all(tables.map((table) => server.rows(table)));
    await phone.run("revokeShareLink", { id: link.id });
    await phone.sync();

    await server.parts.store.write([], async (tx) => {
      for (const [index, table] of tables.entries()) {
        await tx.remove(
          table,
          (await tx.find(table)).map(({ id }) => id),
        );
        await tx.put(table, backup[index]);
      }
    });
    await open(link).expect(200);
    await phone.sync();
    await open(link).expect(404);
  });

  test("the page has no script, is not indexed, and keeps users' text as text", async () => {
    const { owner, item } = await newHousehold(server);
    await owner.update(`/items/${item.id}`, { name: "<b>x</b>", brand: "<script>" });
    const link = await share(owner, [item]);
    const { text, headers } = await open(link).expect("Content-Type", /html/);
    expect(text).toContain("&lt;b&gt;x&lt;/b&gt;");
    expect(text).not.toMatch(/<script|<b>/);
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": expect.stringContaining("default-src 'none'"),
      "referrer-policy": "no-referrer",
      "x-robots-tag": "noindex, nofollow",
    });
    await open(link)
      .set("Accept-Language", "ar-JO")
      .expect(/<html lang="ar" dir="rtl">/);
  });

  test("a sticker sheet makes one link for each item, twelve to a page", async () => {
    const { owner, home } = await newHousehold(server);
    const itemIds = [];
    for (let number = 1; number <= 13; number += 1) {
      itemIds.push(
        (await owner.create("/items", { propertyId: home.id, name: `<b>${number}</b> $40` })).id,
      );
    }
    const disclosures = itemIds.map((id) => ({ id, field: "name", shown: true }));
    const { body } = await owner
      .post("/share-links/stickers", { itemIds, disclosures })
      .expect(201);
    const { pages, text } = await readPdf(body);
    expect(pages).toBe(2);
    expect(text).toMatch(/<b>12<\/b> \$40.* 2 \/ 2.*<b>13<\/b>/);
    const links = await owner.list("/share-links");
    expect(links.map((link) => link.itemIds).sort()).toEqual(itemIds.map((id) => [id]).sort());
    expect(links[0]).toMatchObject({ kind: "sticker", expiresAt: null });
  });

  test("stickers for identical items name their units", async () => {
    const { landlord, shared, addUnit, addItem } = await newRental(server);
    const copy = await addItem({ name: shared.name, unitId: (await addUnit("102")).id });
    const pdf = await landlord.create("/share-links/stickers", { itemIds: [shared.id, copy.id] });
    expect((await readPdf(pdf)).text).toMatch(/Dishwasher Unit 101.*Dishwasher Unit 102/);
  });
});

describe("when printing fails", () => {
  const server = usePrintingServer("memory", {
    printer: { print: () => Promise.reject(new Error("Jam")) },
  });

  test("no sticker's link is left open", async () => {
    const { owner, item } = await newHousehold(server);
    await owner.post("/share-links/stickers", { itemIds: [item.id] }).expect(500);
    expect(await owner.list("/share-links")).toEqual([]);
  });
});
