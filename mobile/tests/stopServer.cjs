const { once } = require("node:events");

module.exports = async () => {
  globalThis.tourServer.disconnect();
  await once(globalThis.tourServer, "exit");
};
