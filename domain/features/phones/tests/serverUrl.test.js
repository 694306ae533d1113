import { parseServerAddress } from "../serverUrl.js";

test.each([
  [" Tendbook.Example.com ", "https://tendbook.example.com"],
  ["https://example.com:8443/app/notices?x=1", "https://example.com:8443"],
  ["http://localhost:3000", "http://localhost:3000"],
  ["http://127.0.0.1:3000/", "http://127.0.0.1:3000"],
])("%j is the server %s", (address, expected) =>
  expect(parseServerAddress(address)).toBe(expected),
);

test.each([
  ["", "invalid_server_address"],
  ["my server", "invalid_server_address"],
  ["dana@example.com", "invalid_server_address"],
  ["http://example.com", "https_required"],
  ["http://127.0.0.1.example.com", "https_required"],
  ["ftp://example.com", "https_required"],
])("%j is refused with %s", (address, reason) =>
  expect(() => parseServerAddress(address)).toThrow(expect.objectContaining({ reason })),
);
