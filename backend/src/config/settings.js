import path from "node:path";
import { fileURLToPath } from "node:url";
import { MB, RuleError } from "@practicum-logbook/domain";
import { z } from "zod";

const inPackage = (folder) => fileURLToPath(new URL(`../../../${folder}`, import.meta.url));

const text = z.string().optional();
function wholeNumber(least, most) {
  const error = `must be a whole number ${most ? `from ${least} to ${most}` : `of ${least} or more`}`;
  return z.coerce
    .number({ error })
    .int()
    .min(least)
    .max(most ?? Infinity);
}
const commaList = (item) =>
  z
    .string()
    .transform((list) => list.split(",").map((value) => value.trim()))
    .pipe(z.array(item))
    .default([]);

/**
 * Tells whether an address is on this machine, where what is sent to it needs no encryption.
 * @param {URL} url
 * @returns {boolean}
 */
export const isLoopback = ({ hostname }) => ["localhost", "127.0.0.1", "[::1]"].includes(hostname);

const isSafeForSecrets = (url) => url.protocol === "https:" || isLoopback(url);

const OAUTH_NEEDS = ["SMTP_OAUTH_TOKEN_URL", "SMTP_OAUTH_CLIENT_ID", "SMTP_OAUTH_CLIENT_SECRET"];

function faultsOfOAuth(env) {
  if (![...OAUTH_NEEDS, "SMTP_OAUTH_REFRESH_TOKEN"].some((name) => env[name])) return [];
  const { SMTP_URL, SMTP_OAUTH_TOKEN_URL: tokenUrl } = env;
  return [
    ...OAUTH_NEEDS.map((name) => !env[name] && `${name}: must be set with the other SMTP_OAUTH_ settings`),
    tokenUrl && !isSafeForSecrets(new URL(tokenUrl)) && "SMTP_OAUTH_TOKEN_URL: must start with https://",
    SMTP_URL &&
      !new URL(SMTP_URL).username &&
      "SMTP_URL: must name the mailbox for OAuth2, as in smtp://logbook%40example.org@mail.example.org:587",
  ].filter(Boolean);
}

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65535).default(3000),
  DATA_DIR: z.string().default(".data"),
  SECRETS_FILE: text,
  REVOCATIONS_FILE: text,
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must start with postgres://" }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "must start with https://" }).optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error:
        "must look like smtps://user:password@host or smtp://…, with the user and password percent-encoded",
    })
    .optional(),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
  SMTP_OAUTH_TOKEN_URL: z.url({ protocol: /^https?$/, error: "must start with https://" }).optional(),
  SMTP_OAUTH_CLIENT_ID: text,
  SMTP_OAUTH_CLIENT_SECRET: text,
  SMTP_OAUTH_REFRESH_TOKEN: text,
  MAIL_PER_MINUTE: wholeNumber(3).default(30),
  DAILY_MAIL_HOUR: wholeNumber(0, 23).default(18),
  EXPO_PUSH_URL: z.url({ protocol: /^https?$/ }).default("https://exp.host"),
  EXPO_ACCESS_TOKEN: text,
  WEB_PREVIEW: z.stringbool({ error: "must be on or off" }).default(false),
  APP_DIR: z.string().default(inPackage("mobile/dist")),
  SITE_DIR: z.string().default(inPackage("web/dist")),
  TRUSTED_PROXIES: wholeNumber(0).default(0),
  SIGN_IN_CALLS_PER_ADDRESS: wholeNumber(1).default(3000),
  CALLS_PER_ACCOUNT: wholeNumber(1).default(6000),
  STUDENT_CHANGES_PER_DAY: wholeNumber(1).default(250_000),
  STUDENT_STORAGE_MB: wholeNumber(1).default(2048),
  MIN_FREE_DISK_MB: wholeNumber(0).default(1024),
  IOS_APP_IDS: commaList(z.string().regex(/^\w{10}\.[\w.-]+$/, "must look like TEAMID1234.org.example.app")),
  ANDROID_PACKAGE: text,
  ANDROID_CERT_SHA256: commaList(
    z.string().regex(/^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i, "must be 32 bytes in hex, joined by colons"),
  ),
  LOG_LEVEL: z.enum(["info", "error", "silent"]).default("info"),
});

/** @typedef {ReturnType<typeof readSettings>} Settings */

/**
 * Reads the server's settings. An empty variable counts as unset.
 * @param {Record<string, string | number | undefined>} environment
 * @throws {RuleError} naming each variable that is wrong
 */
export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  const { data: env, error } = environmentSchema.safeParse(given);
  const faults =
    error?.issues.map(({ path: [name], message }) => `${name}: ${message}`) ?? faultsOfOAuth(env);
  if (faults.length > 0) throw new RuleError("bad_settings", `Check these settings. ${faults.join("; ")}.`);
  const dataDir = path.resolve(env.DATA_DIR);
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir,
    secretsFile: path.resolve(env.SECRETS_FILE ?? path.join(dataDir, "secrets.json")),
    // Not beside the secrets, which may be mounted read-only.
    revocationsFile: path.resolve(env.REVOCATIONS_FILE ?? path.join(dataDir, "revocations.db")),
    databaseUrl: env.DATABASE_URL,
    databaseFile: path.join(dataDir, "logbook.sqlite"),
    // Left unset, it becomes the local address once the port is known.
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ""),
    smtpUrl: env.SMTP_URL,
    smtpOAuth: env.SMTP_OAUTH_TOKEN_URL && {
      tokenUrl: env.SMTP_OAUTH_TOKEN_URL,
      clientId: env.SMTP_OAUTH_CLIENT_ID,
      clientSecret: env.SMTP_OAUTH_CLIENT_SECRET,
      refreshToken: env.SMTP_OAUTH_REFRESH_TOKEN,
    },
    mailFrom: env.MAIL_FROM,
    mailPerMinute: env.MAIL_PER_MINUTE,
    dailyMailHour: env.DAILY_MAIL_HOUR,
    pushService: { url: env.EXPO_PUSH_URL, accessToken: env.EXPO_ACCESS_TOKEN },
    webPreview: env.WEB_PREVIEW,
    appDir: path.resolve(env.APP_DIR),
    siteDir: path.resolve(env.SITE_DIR),
    trustedProxies: env.TRUSTED_PROXIES,
    signInCallsPerAddress: env.SIGN_IN_CALLS_PER_ADDRESS,
    callsPerAccount: env.CALLS_PER_ACCOUNT,
    studentChangesPerDay: env.STUDENT_CHANGES_PER_DAY,
    studentStorageBytes: env.STUDENT_STORAGE_MB * MB,
    minFreeDiskBytes: env.MIN_FREE_DISK_MB * MB,
    iosAppIds: env.IOS_APP_IDS,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertificates: env.ANDROID_CERT_SHA256.map((fingerprint) => fingerprint.toUpperCase()),
    logLevel: env.LOG_LEVEL,
  };
}
