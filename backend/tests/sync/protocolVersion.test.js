import { PROTOCOL_VERSION } from "@tendbook/domain/features/sync/protocol.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("memory");

const buildOperations = () => [
  { id: newId(), name: "addProperty", input: { name: "Home" }, editedAt: 0 },
];

test.each([undefined, 1, PROTOCOL_VERSION])(
  "a request with protocolVersion %s is applied",
  async (protocolVersion) => {
    const account = await server.signIn();
    await account.create("/sync", { protocolVersion, operations: buildOperations() });
    expect(await account.list("/properties")).toMatchObject([{ name: "Home" }]);
  },
);

test("a request of a newer version applies nothing", async () => {
  const account = await server.signIn();
  const request = { protocolVersion: PROTOCOL_VERSION + 1, operations: buildOperations() };
  await account.post("/sync", request).expect(409);
  expect(await account.list("/properties")).toEqual([]);
});

test("a request of a newer version is refused for its version, whatever its shape", async () => {
  const account = await server.signIn();
  const request = { protocolVersion: PROTOCOL_VERSION + 1, cursors: "another shape" };
  expect((await account.post("/sync", request)).body.code).toBe("protocol_too_new");
});

test.each([0, 1.5, "2"])("protocolVersion %j is invalid input", async (protocolVersion) => {
  const account = await server.signIn();
  const { body } = await account.post("/sync", { protocolVersion }).expect(400);
  expect(Object.keys(body.fields)).toEqual(["protocolVersion"]);
});
