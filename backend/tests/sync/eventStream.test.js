import { DAY } from "@tendbook/domain/utils/dates.js";
import { toAccount } from "../../../test/support/account.js";
import { deleteAccount } from "../../../test/support/deletion.js";
import { openEventStream } from "../../../test/support/eventStream.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";
import { waitUntil } from "../../../test/support/waitUntil.js";
import { openPostgresStore } from "../../database/postgresStore.js";
import { openSession } from "../../services/accounts/sessions.js";
import { perform } from "../../sync/operations.js";
import { createSubscriptions, MAX_SUBSCRIBERS_PER_USER } from "../../sync/subscriptions.js";

const servers = { postgres: useServer("postgres"), memory: useServer("memory") };

describe.each(Object.keys(servers))("on the %s store", (storeKind) => {
  const server = servers[storeKind];

  const openOtherSession = async ({ user }) =>
    toAccount(server.url, await openSession(server.parts, user));

  /** Returns how many notifications `action` sends to each of `accounts`. */
  const countNotifications = async (accounts, action) => {
    const { store, worker } = server.parts;
    await worker.runBackgroundJobs();
    const userIds = [];
    const onNotification = (text) => userIds.push(...JSON.parse(text).userIds);
    const listener = await store.listen({ onNotification, onLost: jest.fn() });
    await action();
    // Notifications arrive in order of commit.
    await store.write([], (tx) => tx.notify([JSON.stringify({ userIds: ["last"] })]));
    await waitUntil(() => userIds.includes("last"));
    await listener.close();
    return accounts.map(({ user }) => userIds.filter((userId) => userId === user.id).length);
  };

  const inviteTo = (home, role) => ({ scopeType: "property", scopeId: home.id, role });

  const createSubscriber = () => ({
    userId: "user",
    sessionId: "session",
    send: jest.fn(),
    end: jest.fn(),
  });

  test("a stream starts with a change, for what was committed before it opened", async () => {
    const stream = await openEventStream(await server.signIn());
    stream.close();
    expect(stream.firstEvent).toBe("change");
  });

  test("an edit reaches every role of its home, and no stranger", async () => {
    const { owner, home, item } = await newHousehold(server);
    const [viewer, maintainer, stranger] = await Promise.all([1, 2, 3].map(() => server.signIn()));
    await owner.admit(viewer, inviteTo(home, "viewer"));
    await owner.admit(maintainer, inviteTo(home, "maintainer"));
    const rename = () => owner.update(`/items/${item.id}`, { name: "Boiler" });
    expect(await countNotifications([owner, viewer, maintainer, stranger], rename)).toEqual([
      1, 1, 1, 0,
    ]);
  });

  test("a tenant hears only of what they can see", async () => {
    const { landlord, tenant, shared, unshared } = await newRental(server);
    const editItems = async () => {
      await landlord.update(`/items/${shared.id}`, { name: "Washer" });
      await landlord.update(`/items/${shared.id}`, { price: "1.00" });
      await landlord.update(`/items/${unshared.id}`, { name: "Boiler" });
    };
    expect(await countNotifications([landlord, tenant], editItems)).toEqual([3, 1]);
  });

  test("an invitation reaches whoever has its address", async () => {
    const { owner, home } = await newHousehold(server);
    const partner = await server.signIn();
    const invitation = { ...inviteTo(home, "viewer"), inviteEmail: partner.user.email };
    const [count] = await countNotifications([partner], () =>
      owner.create("/memberships", invitation),
    );
    // Sending its mail may add an event.
    expect(count).toBeGreaterThan(0);
  });

  test("an edit reaches the owner of a home that is new", async () => {
    const owner = await server.signIn();
    const addHomeAndItem = async () => {
      const home = await owner.create("/properties", { name: "Cabin" });
      await owner.create("/items", { propertyId: home.id, name: "Stove" });
    };
    expect(await countNotifications([owner], addHomeAndItem)).toEqual([2]);
  });

  test("a removed member hears of the removal, and of nothing later", async () => {
    const { owner, item, addCoOwner } = await newHousehold(server);
    const partner = await addCoOwner();
    const removeAndEdit = async () => {
      await owner.delete(`/memberships/${partner.membership.id}`);
      await owner.update(`/items/${item.id}`, { name: "Boiler" });
    };
    expect(await countNotifications([partner], removeAndEdit)).toEqual([1]);
  });

  test("a reminder round that finds nothing notifies nobody", async () => {
    const { owner } = await newHousehold(server);
    const runRound = async () => {
      server.parts.clock.advance(DAY);
      await server.parts.worker.runPeriodicJobs();
    };
    expect(await countNotifications([owner], runRound)).toEqual([0]);
    expect(await server.rows("users", { id: owner.user.id })).toMatchObject([
      { nextRoundAt: expect.any(String) },
    ]);
  });

  test("a transaction that rolls back notifies nobody", async () => {
    const account = await server.signIn();
    const failAfterNotifying = (tx) =>
      tx.notify([account.user.id]).then(() => Promise.reject(new Error("Failed")));
    const write = () => server.parts.store.write([], failAfterNotifying).catch(() => {});
    expect(await countNotifications([account], write)).toEqual([0]);
  });

  test("signing out ends the session's stream, and no other", async () => {
    const { owner, item } = await newHousehold(server);
    const otherSession = await openOtherSession(owner);
    const [keptStream, endedStream] = await Promise.all([owner, otherSession].map(openEventStream));
    await otherSession.create("/auth/sign-out");
    await owner.update(`/items/${item.id}`, { name: "Boiler" });

    expect(await endedStream.countEvents()).toBe(1);
    expect(await keptStream.readEvent()).toBe("change");
    keptStream.close();
  });

  test("deleting an account ends its streams", async () => {
    const account = await server.signIn();
    const stream = await openEventStream(account);
    await deleteAccount(server, account);
    expect(await stream.countEvents()).toBeGreaterThan(0);
  });

  test("a client that hangs up leaves no subscriber", async () => {
    const { subscriptions } = server.parts;
    const stream = await openEventStream(await server.signIn());
    expect(subscriptions.count()).toBeGreaterThan(0);
    stream.close();
    await waitUntil(() => subscriptions.count() === 0);
  });

  test("heartbeats cost no transaction", async () => {
    const store = { listen: server.parts.store.listen, read: jest.fn(), write: jest.fn() };
    const subscriptions = createSubscriptions({ ...server.parts, store }, 1);
    const subscriber = createSubscriber();
    await subscriptions.add(subscriber);
    subscriber.send.mockClear();
    await waitUntil(() => subscriber.send.mock.calls.length > 2);
    await subscriptions.close();

    expect(subscriber.send).toHaveBeenLastCalledWith("heartbeat", '{"retryWindowMs":4}');
    expect([store.read.mock.calls, store.write.mock.calls]).toEqual([[], []]);
  });

  test("a user's oldest stream gives way to one over the limit", async () => {
    const subscriptions = createSubscriptions(server.parts);
    const subscribers = Array.from({ length: MAX_SUBSCRIBERS_PER_USER + 1 }, createSubscriber);
    for (const subscriber of subscribers) await subscriptions.add(subscriber);
    const ended = subscribers.filter(({ end }) => end.mock.calls.length > 0);
    await subscriptions.close();
    expect(ended).toEqual([subscribers[0]]);
  });
});

describe("across connections to PostgreSQL", () => {
  const server = servers.postgres;

  test("a write through another store reaches the stream", async () => {
    const { owner, item } = await newHousehold(server);
    await server.parts.worker.runBackgroundJobs();
    const stream = await openEventStream(owner);
    const store = await openPostgresStore(server.database.url, server.parts.logger);
    const viewer = { user: owner.user, audiences: [] };
    await perform({ ...server.parts, store }, viewer, "editItem", { id: item.id, room: "Attic" });
    await store.close();

    expect(await stream.readEvent()).toBe("change");
    stream.close();
  });

  test("a lost listener ends the streams, and the next stream starts another", async () => {
    const { owner, item } = await newHousehold(server);
    await server.parts.worker.runBackgroundJobs();
    const oldStream = await openEventStream(owner);
    await server.database.cutConnections();
    expect(await oldStream.countEvents()).toBe(0);

    await waitUntil(async () => (await server.database.cutConnections()) === 0);
    const newStream = await openEventStream(owner);
    await owner.update(`/items/${item.id}`, { room: "Attic" });
    expect([newStream.firstEvent, await newStream.readEvent()]).toEqual(["change", "change"]);
    newStream.close();
  });
});
