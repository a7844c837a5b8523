const path = require("node:path");
const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

const fake = (name) => `<rootDir>/testing/screens/fakes/${name}.js`;

// Packages that ship only as ES modules, which Jest can't load as they are.
const ALSO_TRANSFORM = "@noble";

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  testMatch: ["<rootDir>/src/**/*.screen.test.js"],
  resolver: "<rootDir>/testing/screens/resolver.cjs",
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ALSO_TRANSFORM}|`),
  ),
  moduleNameMapper: {
    ...preset.moduleNameMapper,
    "^@/(.*)$": "<rootDir>/src/$1",
    "^axios$": fake("axios"),
    "^axios-on-node$": require.resolve("axios"),
    "^expo-sqlite$": fake("sqlite"),
  },
  setupFilesAfterEnv: ["<rootDir>/testing/screens/setup.js"],
});

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  globalSetup: path.join(__dirname, "testing/screens/startServer.cjs"),
  globalTeardown: path.join(__dirname, "testing/screens/stopServer.cjs"),
  testTimeout: 90_000,
  maxWorkers: 2,
};
