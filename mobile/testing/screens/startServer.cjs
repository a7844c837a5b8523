/** Starts the real server, which all of the screen tests share. */
module.exports = async () => {
  const { spawnTestServer } = await import("../../../backend/testing/server.js");
  globalThis.testServer = await spawnTestServer();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
};
