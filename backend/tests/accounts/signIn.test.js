import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../../../test/support/account.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("sign-in on %s", (store) => {
  const server = useServer(store);
  const request = (email) => server.anonymous.post("/auth/code").send({ email });
  const verify = (email, code) => server.anonymous.post("/auth/verify").send({ email, code });
  const statuses = async (count, call) =>
    (await Promise.all(Array.from({ length: count }, call))).map(({ status }) => status).sort();

  const newCode = async (email = newEmail()) => {
    await request(email);
    return { email, code: server.parts.mailer.codeFor(email) };
  };

  test("a code works once, however the address and digits are typed", async () => {
    const { email, code } = await newCode();
    const typed = () => verify(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(await statuses(3, typed)).toEqual([200, 400, 400]);
  });

  test("a code expires", async () => {
    const { email, code } = await newCode();
    server.parts.clock.advance(11 * MINUTE);
    expect((await verify(email, code)).body).toMatchObject({
      code: "wrong_code",
      message: expect.any(String),
    });
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong tries the right code gets a %i", async (tries, status) => {
    const { email, code } = await newCode();
    await statuses(tries, () => verify(email, "wrong"));
    expect((await verify(email, code)).status).toBe(status);
  });

  test("one address's requests are limited, and its neighbour's are not", async () => {
    const email = newEmail();
    expect(await statuses(9, () => request(email))).toEqual([...Array(8).fill(200), 429]);
    expect((await request(newEmail())).status).toBe(200);
    server.parts.clock.advance(16 * MINUTE);
    expect((await request(email)).status).toBe(200);
  });

  test("the request limit never leaves an address without a valid code", async () => {
    const email = newEmail();
    await statuses(8, () => request(email));
    await statuses(5, () => verify(email, "wrong"));
    expect((await verify(email, (await newCode(email)).code)).status).toBe(200);
  });

  test("after twenty wrong codes the owner gets a 12-digit one, which wrong tries do not use up", async () => {
    const email = newEmail();
    for (let round = 0; round < 5; round++) {
      await request(email);
      await statuses(5, () => verify(email, "wrong"));
    }
    const [code] = server.parts.mailer.to(email).at(-1).subject.split(" ");

    expect(code).toMatch(/^\d{12}$/);
    expect((await verify(email, code)).status).toBe(200);
  });

  test("a code still works after a stranger has requested more for its address", async () => {
    const { email, code } = await newCode();
    await statuses(8, () => request(email));
    expect((await verify(email, code)).status).toBe(200);
  });

  test("a code still works after a later one could not be mailed", async () => {
    const { email, code } = await newCode();
    server.parts.mailer.refusal = "450 Too many messages";
    await request(email).expect(502);
    server.parts.mailer.refusal = null;
    expect((await verify(email, code)).status).toBe(200);
  });

  test("signing in uses up every code of the address", async () => {
    const { email, code } = await newCode();
    await verify(email, (await newCode(email)).code).expect(200);
    expect((await verify(email, code)).status).toBe(400);
  });

  test("a later code does not extend an earlier one", async () => {
    const { email, code } = await newCode();
    server.parts.clock.advance(6 * MINUTE);
    await request(email);
    server.parts.clock.advance(5 * MINUTE);
    expect((await verify(email, code)).status).toBe(400);
  });

  test("no reply shows whether an account exists", async () => {
    const { user } = await server.signIn();
    const replies = async (email) =>
      [await verify(email, "1"), await request(email), await verify(email, "1")].map(
        ({ status, text }) => [status, text],
      );
    expect(await replies(user.email)).toEqual(await replies(newEmail()));
  });

  test("neither a code nor a token is stored", async () => {
    const { email, code } = await newCode();
    const { token } = (await verify(email, code)).body;
    const stored = [
      ...(await server.rows("signInCodes")),
      ...(await server.rows("sessions")),
    ].flatMap(Object.values);
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(token);
  });

  test("sign-out ends that session alone", async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn({ email: phone.user.email });
    await phone.post("/auth/sign-out");
    expect((await phone.get("/items")).status).toBe(401);
    expect((await laptop.read("/account")).id).toBe(phone.user.id);
  });

  test("a bad address, bad JSON and a refusing mail server are each named", async () => {
    expect((await request("nobody")).body.fields).toHaveProperty("email");
    expect((await server.anonymous.post("/auth/code").type("json").send("{")).body.code).toBe(
      "invalid_json",
    );
    server.parts.mailer.refusal = "550 No such user";
    expect((await request(newEmail())).body.code).toBe("mail_failed");
  });
});

describe("sign-in while the mail server hangs", () => {
  const mailer = { send: () => new Promise(() => {}) };
  const server = useServer("memory", { mailer, codeMailTimeoutMs: 1 });

  test("the reply names the mail server", async () => {
    const reply = await server.anonymous.post("/auth/code").send({ email: newEmail() });
    expect([reply.status, reply.body.code]).toEqual([502, "mail_server_down"]);
  });
});
