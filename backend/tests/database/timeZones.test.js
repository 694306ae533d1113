import pino from "pino";
import { newFirm, verdictOf } from "../../../test/support/firm.js";
import { useServer } from "../../../test/support/server.js";
import { connect } from "../../database/connection.js";

const server = useServer();

test.each([
  ["UTC", "2027-01-09T09:00:00.000Z"],
  ["UTC", "2027-01-09T09:00:00.120Z"],
  ["UTC", "0900-01-09T09:00:00.007Z"],
  // These two zones then had an offset with seconds, which `Date` cannot parse.
  ["Asia/Riyadh", "1927-01-09T09:00:00.000Z"],
  ["Africa/Monrovia", "1971-06-01T23:59:59.999Z"],
  ["Asia/Kathmandu", "2027-01-09T09:00:00.007Z"],
])("with the database in %s, the instant %s is read back", async (timeZone, instant) => {
  const database = connect(server.database.url, pino({ level: "silent" }));
  const { rows } = await database
    .transaction(async (tx) => {
      await tx.raw("select set_config('TimeZone', ?, true)", [timeZone]);
      return tx.raw("select ?::timestamptz as instant", [instant]);
    })
    .finally(() => database.destroy());
  expect(rows).toEqual([{ instant }]);
});

test("a job cannot be scheduled for 1927", async () => {
  const { admin, jobAt } = await newFirm(server);
  const { id } = await jobAt("requested");
  const input = { scheduledAt: "1927-01-09T09:00:00Z" };
  for (const request of [
    admin.post(`/jobs/${id}/schedule`, input),
    admin.patch(`/jobs/${id}`, input),
  ]) {
    expect(await verdictOf(request)).toBe("400 invalid_input scheduledAt");
  }
});
