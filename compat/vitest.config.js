import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ["*.compat.js"],
    globalSetup: "checkOutRelease.js",
    testTimeout: 60_000,
  },
});
