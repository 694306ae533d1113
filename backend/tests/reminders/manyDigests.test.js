import pg from "pg";
import { cloneHousehold, newFilterPlan, tick } from "../../../test/support/reminders.js";
import { useServer } from "../../../test/support/server.js";
import { startCountingSmtp } from "../../../test/support/smtp.js";
import { createMediaFolder } from "../../adapters/mediaFolder.js";
import { createSmtpMailer } from "../../adapters/smtpMailer.js";
import { openPostgresStore } from "../../database/postgresStore.js";
import { assembleParts, closeParts } from "../../parts.js";

const USER_COUNT = 200;

describe("200 digests that two processes send at the same hour", () => {
  const server = useServer("postgres");
  let smtp;
  let statementCount;

  const startProcess = async () => {
    const { clock, logger, publicUrl } = server.parts;
    const store = await openPostgresStore(server.database.url, logger);
    const media = createMediaFolder(server.parts.media.root);
    const mailer = createSmtpMailer({ url: smtp.url, from: "mail@tendbook.test" });
    return assembleParts({ store, media, mailer, clock, logger, publicUrl });
  };

  beforeAll(async () => {
    smtp = await startCountingSmtp();
    const { owner, home } = await newFilterPlan(server);
    const household = { user: owner.user, scope: home.scope };
    await cloneHousehold(server.parts.store, household, USER_COUNT - 1);
    const processes = [await startProcess(), await startProcess()];
    const query = jest.spyOn(pg.Client.prototype, "query");
    await Promise.all(processes.map((parts) => tick({ parts }, "2027-03-31T09:00Z")));
    statementCount = query.mock.calls.length;
    query.mockRestore();
    await Promise.all(processes.map(closeParts));
  });
  afterAll(() => smtp.close());

  test("each go exactly once", () => {
    expect(smtp.recipients).toHaveLength(USER_COUNT);
    expect(new Set(smtp.recipients).size).toBe(USER_COUNT);
  });

  test("share their SQL statements", () => {
    expect(statementCount / USER_COUNT).toBeLessThan(20);
  });

  test("share their SMTP connections", () => {
    expect(smtp.connectionCount).toBeLessThanOrEqual(USER_COUNT / 4);
  });
});
