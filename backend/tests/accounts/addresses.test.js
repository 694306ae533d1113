import { domainToASCII } from "node:url";
import { email as emailRule } from "@tendbook/domain/schema/fieldRules.js";
import { signIn } from "../../../test/support/account.js";
import { lastCodeIn } from "../../../test/support/fakeMailer.js";
import { startServer, useServer } from "../../../test/support/server.js";
import { startSmtp } from "../../../test/support/smtp.js";
import { createSmtpMailer } from "../../adapters/smtpMailer.js";
import { connect } from "../../database/connection.js";
import { up as convertDomains } from "../../database/migrations/017-unicode-domains.js";

const ADDRESS = "jo@bäckerei-süd.example";

test.each([
  ADDRESS,
  "Jo@BÄCKEREI-SÜD.example",
  ADDRESS.normalize("NFD"),
  `jo@${domainToASCII("bäckerei-süd.example")}`,
])("%s is read as one address", (typed) => expect(emailRule.parse(typed)).toBe(ADDRESS));

test.each(["jo@süd", "jo@a@süd.example", "jo@s üd.example", "jo@s\u202eüd.example", "jo@xn--.de"])(
  "%s is refused",
  (typed) =>
    expect(emailRule.safeParse(typed).error.issues).toMatchObject([{ message: "invalid_email" }]),
);

test("an address with an internationalized domain signs in through SMTP", async () => {
  const smtp = await startSmtp();
  const mailer = createSmtpMailer({ url: smtp.url, from: "mail@tendbook.test" });
  const server = await startServer("memory", { mailer });
  try {
    const account = await signIn(server.url, (to) => lastCodeIn(smtp.to(to)), { email: ADDRESS });
    expect(account.user.email).toBe(ADDRESS);
  } finally {
    await server.close();
    await smtp.close();
  }
});

describe("an account that was stored with a Punycode domain", () => {
  const server = useServer();

  test("still opens after the migration", async () => {
    const { user } = await server.signIn({ email: `jo@${domainToASCII("bäckerei-süd.example")}` });
    const database = connect(server.database.url, server.parts.logger);
    await database.transaction(convertDomains).finally(() => database.destroy());

    expect((await server.signIn({ email: ADDRESS })).user.id).toBe(user.id);
  });
});
