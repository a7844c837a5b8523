import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins.js";
import { afterAll, beforeAll, expect, test } from "vitest";

// Generating the native projects needs neither Apple's SDK nor Android's. Nothing is compiled.

const MODULES = path.join(import.meta.dirname, "../node_modules");
const RELEASE = {
  APP_VARIANT: "release",
  APP_ID: "org.example.logbook",
  APP_BUILD: "42",
  EXPO_PUBLIC_SERVER_URL: "https://logbook.example.org",
  APP_PIN_KEYS: JSON.stringify([{ id: "k1", publicKey: "ab".repeat(32) }]),
};

let copy;
const read = (file) => fs.readFileSync(path.join(copy, file), "utf8");

beforeAll(async () => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), "logbook-prebuild-"));
  for (const name of ["app.json", "app.config.js", "package.json", "assets", "src/device/releaseRules.js"]) {
    fs.cpSync(path.join(import.meta.dirname, name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(MODULES, path.join(copy, "node_modules"));
  const command = ["prebuild", "--no-install", "--template", path.join(MODULES, "expo/template.tgz")];
  await promisify(execFile)(process.execPath, [path.join(MODULES, "expo/bin/cli"), ...command], {
    cwd: copy,
    env: {
      PATH: process.env.PATH,
      HOME: copy,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...RELEASE,
    },
  });
}, 240_000);

afterAll(() => fs.rmSync(copy, { recursive: true }));

test("the iOS project has a scene, the build's number and the encryption answer, and allows no plain HTTP", () => {
  const info = plist.parse(read("ios/PracticumLogbook/Info.plist"));

  expect(info).toMatchObject({
    CFBundleVersion: "42",
    ITSAppUsesNonExemptEncryption: false,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
  });
  expect(
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
  expect(Object.keys(info).filter((key) => /^NS(Microphone|Location|FaceID)/.test(key))).toEqual([]);
  expect(read("ios/PracticumLogbook/PracticumLogbook.entitlements")).toContain(
    "webcredentials:logbook.example.org",
  );
});

test("the Android project has the build's number, stays out of backups, and removes the permissions that it doesn't need", async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(copy, "android/app/src/main/AndroidManifest.xml"),
  );
  const removed = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(({ $ }) => $["android:name"]);

  expect(read("android/app/build.gradle")).toMatch(/applicationId 'org.example.logbook'[^]*versionCode 42\n/);
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBeUndefined();
  expect(removed).toEqual(
    expect.arrayContaining(
      ["RECORD_AUDIO", "READ_MEDIA_IMAGES", "SYSTEM_ALERT_WINDOW"].map(
        (name) => `android.permission.${name}`,
      ),
    ),
  );
});
