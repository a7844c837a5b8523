import { assertFitForRelease } from "./src/device/releaseRules.js";

function readPinKeys(json) {
  try {
    return json ? JSON.parse(json) : undefined;
  } catch (cause) {
    throw new Error("APP_PIN_KEYS is not JSON. Copy what `practicum-logbook pin-keys` prints.", { cause });
  }
}

// Google Play's highest.
const LARGEST_BUILD = 2_100_000_000;

// The stores refuse an upload whose number they have had, so a release has no default.
function readBuild(text, isRelease) {
  if (!text && !isRelease) return 1;
  if (/^[1-9]\d*$/.test(text) && Number(text) <= LARGEST_BUILD) return Number(text);
  throw new Error(
    "APP_BUILD must be a whole number, higher than that of your last upload to the stores. Start at 1.",
  );
}

function readPrivacyUrl(text) {
  if (!text || /^https:\/\/\S+$/.test(text)) return text || undefined;
  throw new Error("APP_PRIVACY_URL must be the https:// address of your privacy policy.");
}

/**
 * Completes `app.json` with the settings of one program's build, which docs/phone-builds.md lists.
 * @param {{ config: object }} context
 * @returns {object}
 */
export default function configureApp({ config }) {
  const { env } = process;
  const variant = env.APP_VARIANT || "development";
  if (!["development", "release"].includes(variant)) {
    throw new Error('APP_VARIANT must be "development" or "release".');
  }
  const isRelease = variant === "release";
  const serverUrl = env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "");
  const pinKeys = readPinKeys(env.APP_PIN_KEYS);
  if (isRelease) assertFitForRelease({ serverUrl, pinKeys });
  const build = readBuild(env.APP_BUILD, isRelease);
  const privacyUrl = readPrivacyUrl(env.APP_PRIVACY_URL);

  // A development build has an id of its own, so that it can't be sent to a store by mistake.
  const appId = `${env.APP_ID || "org.example.practicumlogbook"}${isRelease ? "" : ".dev"}`;
  const passkeyDomains = serverUrl?.startsWith("https://") ? [new URL(serverUrl).hostname] : [];

  return {
    ...config,
    name: isRelease ? config.name : `${config.name} (dev)`,
    ios: {
      ...config.ios,
      bundleIdentifier: appId,
      buildNumber: String(build),
      associatedDomains: passkeyDomains.map((domain) => `webcredentials:${domain}`),
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
      },
    },
    android: {
      ...config.android,
      package: appId,
      versionCode: build,
      googleServicesFile: env.GOOGLE_SERVICES_FILE,
    },
    plugins: [...config.plugins, ["expo-dev-client", { addGeneratedScheme: !isRelease }]],
    extra: { serverUrl, pinKeys, privacyUrl, eas: { projectId: env.EAS_PROJECT_ID } },
  };
}
