import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

test("a tenant sees that their problem report was not mailed, but not the address", async () => {
  const { landlord, tenant, unit } = await newRental(server);
  await server.parts.worker.runBackgroundJobs();
  server.parts.mailer.refusal = `552 The mailbox of ${landlord.user.email} is full`;
  await tenant.create("/problems", { unitId: unit.id, description: "The tap drips" });
  await server.parts.worker.runBackgroundJobs();

  const mails = await tenant.list("/mails");
  expect(mails).toMatchObject([{ kind: "problem", status: "failed", senderId: tenant.user.id }]);
  expect(JSON.stringify(mails)).not.toContain(landlord.user.email);
});
