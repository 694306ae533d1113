import { MINUTE } from "@tendbook/domain/utils/dates.js";
import Papa from "papaparse";
import { openSyncedDevice } from "./device.js";

export const buildLine = (description, unitPrice, fields) => ({
  kind: "part",
  description,
  quantity: "1",
  unitPrice,
  ...fields,
});

export const parseCsv = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

/** The rows of the accountant's CSV, by column name. */
export const readInvoiceCsv = async ({ admin, business }, query = "") => {
  const reply = await admin.get(`/businesses/${business.id}/invoices.csv?${query}`).expect(200);
  return parseCsv(reply.text);
};

/** Runs a command on a new device. Returns `reconnect`, which sends it and resolves to the outbox. */
export const runOffline = async (server, account, name, input) => {
  let offset = 0;
  const device = await openSyncedDevice(server, account, { now: () => Date.now() + offset });
  await device.run(name, input);
  return async () => {
    offset = MINUTE;
    await device.sync();
    return device.unsent();
  };
};
