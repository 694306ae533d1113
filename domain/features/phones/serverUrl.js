import { invalidField } from "../../errors/refusal.js";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** True if a session token may be sent to `url`. */
export const isSecureUrl = ({ protocol, hostname }) =>
  protocol === "https:" || (protocol === "http:" && LOOPBACK.test(hostname));

const parseUrl = (text) => {
  try {
    return new URL(text.includes("://") ? text : `https://${text}`);
  } catch {
    return null;
  }
};

/** Returns the origin of a typed `address`, which may be a host name or any link to the server. */
export const parseServerAddress = (address) => {
  const url = parseUrl(address.trim());
  // An e-mail address parses as a user name and a host.
  if (!url?.hostname || url.username) throw invalidField("address", "invalid_server_address");
  if (!isSecureUrl(url)) throw invalidField("address", "https_required");
  return url.origin;
};
