import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = PROGRAMS.flatMap((program) => folders.map((folder) => path.join(folder, program)));
  const found = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!found) throw new Error("Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome program.");
  return found;
}

const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
  ],
});

/**
 * Starts the Chromium on PATH, or at CHROMIUM_PATH. It can reach this machine and nothing else.
 * @returns {Promise<import("playwright-core").Browser>}
 */
export const launchChromium = () => chromium.launch(launchOptions());

/**
 * Starts that Chromium with a profile on disk.
 * @param {string} folder
 * @param {object} [options] Playwright's, for a context
 * @returns {Promise<import("playwright-core").BrowserContext>}
 */
export const launchProfile = (folder, options) =>
  chromium.launchPersistentContext(folder, { ...launchOptions(), ...options });
