import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { root: import.meta.dirname, include: ["*.integration.js"], testTimeout: 180_000 },
});
