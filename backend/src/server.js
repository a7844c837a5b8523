import { once } from "node:events";
import http from "node:http";
import { RuleError } from "@practicum-logbook/domain";
import { createApp } from "./app.js";
import { checkpoint } from "./db/database.js";
import { startLoop } from "./services/messaging/delivery/loop.js";

const SHUTDOWN_GRACE_MS = 10_000;
// Longer than a proxy's usual minute, so that the proxy is the one to close an idle connection.
const KEEP_ALIVE_MS = 65_000;
const IDLE_SWEEP_MS = 20;
const CHECKPOINT_MS = 1000;

async function listen(server, { host, port }) {
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    throw new RuleError(
      "port_in_use",
      `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
    );
  }
}

async function finishRequests(server) {
  const closed = once(server.close(), "close");
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}

/**
 * Serves the API on the context's host and port. The caller still owns the context's database.
 * @param {import("./context.js").Context} context
 * @param {Parameters<typeof createApp>[1]} [options]
 * @returns {Promise<{ url: string, close: () => Promise<void> }>} `close` lets running requests finish
 * @throws {RuleError} if the port is in use
 */
export async function startServer(context, options) {
  const { settings } = context;
  const server = http.createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context, options));
  await listen(server, settings);
  const { port } = server.address();
  settings.publicUrl ??= `http://localhost:${port}`;
  const host = settings.host.includes(":") ? `[${settings.host}]` : settings.host;
  const checkpoints = startLoop(context, ({ db }) => checkpoint(db), CHECKPOINT_MS);
  return { url: `http://${host}:${port}`, close: () => finishRequests(server).then(checkpoints.stop) };
}
