import { defineConfig } from "vitest/config";

const project = (name, include, options) => ({
  test: {
    name,
    include,
    exclude: ["**/node_modules/**", "**/*.screen.test.js"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    ...options,
  },
});

// The rules must give the same answers wherever the phone is.
const ZONES = ["UTC", "America/Los_Angeles", "Australia/Sydney", "Europe/London"];

export default defineConfig({
  test: {
    projects: [
      ...ZONES.map((TZ) => project(`domain ${TZ}`, ["domain/**/*.test.js"], { env: { TZ } })),
      project("backend", ["backend/**/*.test.js", "scripts/**/*.test.js"]),
      project("phone", ["mobile/**/*.test.js", "fixtures/*.test.js"]),
    ],
  },
});
