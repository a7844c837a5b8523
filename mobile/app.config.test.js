import { afterEach, expect, test, vi } from "vitest";
import configureApp from "./app.config.js";
import app from "./app.json";

const KEYS = [{ id: "k1", publicKey: "ab".repeat(32) }];
const RELEASE = {
  APP_VARIANT: "release",
  APP_ID: "org.example.logbook",
  APP_BUILD: "7",
  APP_PRIVACY_URL: "https://example.org/privacy",
  EXPO_PUBLIC_SERVER_URL: "https://logbook.example.org/",
  APP_PIN_KEYS: JSON.stringify(KEYS),
};

function configure(settings) {
  for (const name of Object.keys(RELEASE)) vi.stubEnv(name, settings[name]);
  return configureApp({ config: app.expo });
}

afterEach(() => vi.unstubAllEnvs());

test("a release carries the server's address and PIN keys, and ties passkeys to its domain", () => {
  expect(configure(RELEASE)).toMatchObject({
    extra: {
      serverUrl: "https://logbook.example.org",
      pinKeys: KEYS,
      privacyUrl: "https://example.org/privacy",
    },
    ios: {
      bundleIdentifier: "org.example.logbook",
      associatedDomains: ["webcredentials:logbook.example.org"],
    },
  });
});

test("a release allows no plain HTTP, and stays out of Android's cloud backup", () => {
  const { ios, android } = configure(RELEASE);

  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(android.allowBackup).toBe(false);
});

test.each([undefined, "", "http://logbook.example.org", "logbook.example.org", "https://"])(
  "a release is refused when the server's address is %j",
  (address) => {
    expect(() => configure({ ...RELEASE, EXPO_PUBLIC_SERVER_URL: address })).toThrow("https:// address");
  },
);

test.each([undefined, "", "[]", "{}", "null", "[1]", "k1", '[{"id":"k1","publicKey":"abc"}]'])(
  "a release is refused when its PIN keys are %j",
  (keys) => {
    expect(() => configure({ ...RELEASE, APP_PIN_KEYS: keys })).toThrow("practicum-logbook pin-keys");
  },
);

test.each([undefined, "0", "1.2", "two", "2100000001"])(
  "a release is refused when its build is %j",
  (build) => {
    expect(() => configure({ ...RELEASE, APP_BUILD: build })).toThrow("APP_BUILD");
  },
);

test("a misspelt variant is refused, not taken for development", () => {
  expect(() => configure({ ...RELEASE, APP_VARIANT: "relase" })).toThrow("APP_VARIANT");
});

test("a development build needs no settings, and has an id that no store knows", () => {
  const { ios, android, extra } = configure({ APP_ID: "org.example.logbook" });

  expect([ios.bundleIdentifier, android.package]).toEqual([
    "org.example.logbook.dev",
    "org.example.logbook.dev",
  ]);
  expect(extra.pinKeys).toBeUndefined();
});
