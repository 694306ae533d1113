import { readdir, readFile } from "node:fs/promises";
import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { listInputFields } from "@tendbook/mobile/src/offline/inputFields.js";
import { openDevice, openSyncedDevice } from "../support/device.js";
import { pickedPhoto } from "../support/files.js";
import { IGNITER, newFirm } from "../support/firm.js";
import { sellHome } from "../support/handover.js";
import { useServer } from "../support/server.js";
import { listUnsentNames, logWork, openHousehold } from "./support.js";

const server = useServer();

const findEntry = (device, name) => device.unsent().find((entry) => entry.name === name);

describe("the office deletes a job that was worked and signed offline", () => {
  const workOnDeletedJob = async () => {
    const firm = await newFirm(server);
    const { id } = await firm.jobAt("scheduled");
    const first = await openSyncedDevice(server, firm.admin);
    const [photo, ink] = [await pickedPhoto(), await pickedPhoto()];
    await first.run("startJob", { id });
    const line = await first.run("addJobLine", { ...IGNITER, jobId: id });
    await first.run("editJobLine", { id: line.id, description: "Hot surface igniter" });
    await first.run("addJobPhoto", { id, mediaKey: photo.key }, { files: [photo] });
    await first.run("signJob", { id, signatureKey: ink.key }, { files: [ink] });
    for (const name of ["completeJob", "invoiceJob"]) await first.run(name, { id });
    await firm.admin.delete(`/jobs/${id}`);
    await first.sync();
    const device = await openDevice(server, firm.admin, { disk: first.disk });
    return { firm, device, photo, ink };
  };

  test("a parked line keeps its customer, job, quantity, price and currency", async () => {
    const entry = findEntry((await workOnDeletedJob()).device, "addJobLine");

    expect(listInputFields(entry)).toEqual([
      { name: "kind", kind: "choice", value: "part" },
      { name: "description", kind: "text", value: "Igniter" },
      { name: "quantity", kind: "number", value: "2" },
      { name: "unitPrice", kind: "amount", value: "15.00" },
    ]);
    expect(entry.context.currency).toBe("USD");
    expect(entry.context.records.map(({ label }) => label)).toEqual(
      expect.arrayContaining(["Dana Dvořák", "No heat"]),
    );
  });

  test("all of the work goes to another job, which is not invoiced by it", async () => {
    const { firm, device, photo, ink } = await workOnDeletedJob();
    const { id } = await device.run("addJob", { customerId: firm.customer.id });
    await device.retargetEntry(findEntry(device, "addJobLine"), id);
    await device.sync();

    expect(device.unsent()).toEqual([]);
    expect(await firm.admin.list("/job-lines")).toMatchObject([
      { jobId: id, description: "Hot surface igniter" },
    ]);
    expect(await firm.admin.read(`/jobs/${id}`)).toMatchObject({
      status: "in_progress",
      total: "33.00",
      photoKeys: [photo.key],
      signatureKey: ink.key,
    });
  });

  test("the signature does not go to another customer's job", async () => {
    const { firm, device } = await workOnDeletedJob();
    const customer = await device.run("addCustomer", { businessId: firm.business.id, name: "Lee" });
    const { id } = await device.run("addJob", { customerId: customer.id });
    await device.retargetEntry(findEntry(device, "addJobLine"), id);
    await device.sync();

    expect(listUnsentNames(device)).toEqual(["signJob"]);
  });

  test("discarding the signature takes the steps that closed the job", async () => {
    const { device } = await workOnDeletedJob();
    await device.discard(findEntry(device, "signJob"));
    expect(listUnsentNames(device)).toEqual([
      "startJob",
      "addJobLine",
      "editJobLine",
      "addJobPhoto",
    ]);
  });
});

describe("a buyer accepts while work on a kept item is unsent", () => {
  const parkWorkOnKeptItem = async (newHomeFields) => {
    const seller = await openHousehold(server);
    const { owner, home, device } = seller;
    const washer = await owner.create("/items", { propertyId: home.id, name: "Washer" });
    const task = await owner.create("/tasks", {
      itemId: washer.id,
      title: "Clean",
      intervalDays: 30,
    });
    await device.sync();
    const photo = await pickedPhoto();
    await logWork(device, washer, [photo], { cost: "45.50", taskId: task.id });
    await sellHome(server, seller);
    const newHome = await owner.create("/properties", { name: "Birch Lane", ...newHomeFields });
    const copy = await owner.create(`/items/${washer.id}/copy`, { propertyId: newHome.id });
    await device.sync();
    return { owner, device, copy, photo };
  };

  test("the work goes to the item's copy", async () => {
    const { owner, device, copy, photo } = await parkWorkOnKeptItem();
    await device.retargetEntry(device.unsent()[0], copy.id);
    await device.sync();

    expect(await owner.list(`/service-records?itemId=${copy.id}`)).toMatchObject([
      { summary: "New filter", cost: "45.50", photoKeys: [photo.key] },
    ]);
  });

  test("a cost does not go to a home with another currency", async () => {
    const { device, copy } = await parkWorkOnKeptItem({ currency: "EUR" });
    const retargeting = device.retargetEntry(device.unsent()[0], copy.id);
    await expect(retargeting).rejects.toMatchObject({ code: "currency_differs" });
  });
});

describe("a parked change", () => {
  /** Parks a new item and an entry on it, by ending their author's membership. */
  const parkNewItem = async () => {
    const { owner, home, item, addCoOwner } = await openHousehold(server);
    const partner = await addCoOwner();
    const device = await openSyncedDevice(server, partner);
    const dryer = await device.run("addItem", { propertyId: home.id, name: "Dryer" });
    await logWork(device, dryer, [await pickedPhoto()]);
    await device.run("editItem", { id: item.id, room: "Attic" });
    await owner.delete(`/memberships/${partner.membership.id}`);
    await device.sync();
    const readmit = async () => {
      await owner.admit(partner, { scopeType: "property", scopeId: home.id, role: "owner" });
      await device.sync();
    };
    return { owner, device, dryer, readmit, entry: findEntry(device, "addItem") };
  };

  test("is sent as edited, with what builds on it", async () => {
    const { owner, device, dryer, readmit, entry } = await parkNewItem();
    await readmit();
    await device.editEntry(entry, { name: "Tumble dryer" });
    await device.sync();

    expect(await owner.read(`/items/${dryer.id}`)).toMatchObject({ name: "Tumble dryer" });
    expect(listUnsentNames(device)).toEqual(["editItem"]);
  });

  test("keeps an edit while its record is still gone", async () => {
    const { device, entry } = await parkNewItem();
    await device.editEntry(entry, { name: "Tumble dryer" });
    expect(findEntry(device, "addItem")).toMatchObject({
      input: { name: "Tumble dryer" },
      failure: "membership_lost",
    });
  });

  test("refuses an invalid edit by field", async () => {
    const { device, entry } = await parkNewItem();
    const editing = device.editEntry(entry, { name: "" });
    await expect(editing).rejects.toMatchObject({ fields: { name: "required" } });
  });

  test("is discarded with what builds on it, and their files", async () => {
    const { device, entry } = await parkNewItem();
    await device.discard(entry);
    expect(listUnsentNames(device)).toEqual(["editItem"]);
    expect(device.disk.blobs.size).toBe(0);
  });
});

describe("discarding a waiting change", () => {
  test("takes the steps that need it", async () => {
    const firm = await newFirm(server);
    const { id } = await firm.jobAt("signed");
    const device = await openSyncedDevice(server, firm.admin);
    for (const name of ["completeJob", "invoiceJob"]) await device.run(name, { id });
    await device.run("addJobNote", { jobId: id, text: "Dog in the yard" });
    await device.discard(findEntry(device, "completeJob"));

    expect(listUnsentNames(device)).toEqual(["addJobNote"]);
  });

  test("leaves a later edit of the same record", async () => {
    const { item, device } = await openHousehold(server);
    await device.run("editItem", { id: item.id, room: "Attic" });
    await device.run("editItem", { id: item.id, brand: "Trane" });
    await device.discard(device.unsent()[0]);

    expect(device.view.get("items", item.id)).toMatchObject({ room: null, brand: "Trane" });
  });
});

test("the Outbox has a label for every input field that it shows", async () => {
  const folder = new URL("../../mobile/src/locales/en/", import.meta.url);
  const labels = {};
  for (const file of (await readdir(folder)).filter((name) => name.endsWith(".json"))) {
    Object.assign(labels, JSON.parse(await readFile(new URL(file, folder), "utf8")).outbox?.fields);
  }
  const fields = [...COMMANDS].flatMap(([name, command]) => {
    const input = Object.fromEntries(
      Object.keys(command.input.shape).map((field) => [field, null]),
    );
    return listInputFields({ name, input });
  });
  expect(fields.filter(({ name, kind }) => kind !== "choice" && !labels[name])).toEqual([]);
});
