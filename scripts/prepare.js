import { join, sep } from "node:path";
import { ROOT } from "./lib/commands.js";

// npm runs `prepare` when it packs the package and when another project installs it from git: both need
// the builds. It also runs it after a plain install in a clone, which shouldn't wait for them.
const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isPlainInstall = !["pack", "publish"].includes(command) && join(startedIn, sep).startsWith(ROOT);

if (!isPlainInstall) await import("./build.js");
