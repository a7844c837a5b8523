import { assertFitForRelease } from "./src/device/releaseRules.js";

function readPinKeys(json) {
  try {
    return json ? JSON.parse(json) : undefined;
  } catch (cause) {
    throw new Error("APP_PIN_KEYS is not JSON. Copy what `practicum-logbook pin-keys` prints.", { cause });
  }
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

  // A development build has an id of its own, so that it can't be sent to a store by mistake.
  const appId = `${env.APP_ID || "org.example.practicumlogbook"}${isRelease ? "" : ".dev"}`;
  const passkeyDomains = serverUrl?.startsWith("https://") ? [new URL(serverUrl).hostname] : [];

  return {
    ...config,
    name: isRelease ? config.name : `${config.name} (dev)`,
    ios: {
      ...config.ios,
      bundleIdentifier: appId,
      associatedDomains: passkeyDomains.map((domain) => `webcredentials:${domain}`),
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
      },
    },
    android: { ...config.android, package: appId, googleServicesFile: env.GOOGLE_SERVICES_FILE },
    plugins: [...config.plugins, ["expo-dev-client", { addGeneratedScheme: !isRelease }]],
    extra: { serverUrl, pinKeys, eas: { projectId: env.EAS_PROJECT_ID } },
  };
}
