import { fork, spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { announce, ROOT } from "./lib/commands.js";

// Runs the demo server where a phone on the same network can reach it, and Expo's server beside it.
// Arguments go to `expo start`: pass --dev-client for a development build in place of Expo Go.

const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

if (!host) {
  console.error("This computer is on no network that a phone could share. Join one, or set HOST.");
  process.exit(1);
}

const url = `http://${host}:${process.env.PORT || 3000}`;
const server = fork(join(ROOT, "backend/src/cli/index.js"), ["demo", "--host", host], {
  env: { ...process.env, PUBLIC_URL: url },
});
server.on("exit", (code) => process.exit(code ?? 1));
process.on("exit", () => server.kill());
await once(server, "message");

announce(`Anyone on this network can use the demo at ${url}. Sign-in codes show there.`);
const given = process.argv.slice(2);
const expoOptions = given.includes("--dev-client") ? given : ["--go", ...given];
// Not in Expo's offline mode, which hides the account that Expo Go on an iPhone must share with this computer.
const expo = spawn(process.execPath, [join(ROOT, "node_modules/expo/bin/cli"), "start", ...expoOptions], {
  cwd: join(ROOT, "mobile"),
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_SERVER_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
});
expo.on("exit", (code) => process.exit(code ?? 0));
process.on("exit", () => expo.kill());
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit());
