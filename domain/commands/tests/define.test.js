import { defineCommand } from "../define.js";

test.each([undefined, "write"])("defineCommand throws for the capability %s", (capability) => {
  expect(() => defineCommand({ table: "items", capability })).toThrow("unknown capability");
});
