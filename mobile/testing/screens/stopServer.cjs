/** Stops the shared server and removes its data. */
module.exports = async () => {
  const { removeData } = await import("../../../backend/testing/server.js");
  await globalThis.testServer.kill();
  await removeData(globalThis.testServer.dataDir);
};
