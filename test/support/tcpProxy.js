import { once } from "node:events";
import { connect, createServer } from "node:net";
import pg from "pg";

/** A loopback proxy to the test database at `databaseUrl`, whose connections can go silent. */
export const startDatabaseProxy = async (databaseUrl) => {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];

  const proxy = createServer((client) => {
    const upstream = connect(target);
    for (const socket of [client, upstream]) sockets.push(socket.on("error", () => {}));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const credentials = [user, password].filter(Boolean).map(encodeURIComponent).join(":");
  return {
    url: `postgres://${credentials}@127.0.0.1:${proxy.address().port}/${database}`,
    /** Stops forwarding on the open connections, and tells neither end. New ones still work. */
    silenceConnections: () => sockets.forEach((socket) => socket.unpipe()),
    close: () => {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
};
