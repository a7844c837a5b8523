import { MINUTE } from "@practicum-logbook/domain";

// nodemailer can redeem a refresh token by itself, but knows no client credentials, which Microsoft 365 needs.

const TIMEOUT = 10_000;
const EXCHANGE_ONLINE = "https://outlook.office365.com/.default";

async function fetchToken({ tokenUrl, clientId, clientSecret, refreshToken }) {
  const grant = refreshToken
    ? { grant_type: "refresh_token", refresh_token: refreshToken }
    : { grant_type: "client_credentials", scope: EXCHANGE_ONLINE };
  const response = await fetch(tokenUrl, {
    method: "POST",
    body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...grant }),
    redirect: "manual",
    signal: AbortSignal.timeout(TIMEOUT),
  });
  const reply = response.headers.get("Content-Type")?.includes("json") ? await response.json() : {};
  if (reply.access_token) {
    return { value: reply.access_token, expiresAt: Date.now() + reply.expires_in * 1000 - MINUTE };
  }
  const answer = [response.status, reply.error, reply.error_description].filter(Boolean).join(" ");
  throw Object.assign(new Error(`No access token was given: ${answer}`), { tokenStatus: response.status });
}

/**
 * A source of OAuth2 access tokens, which keeps each until it expires or is forgotten.
 * @param {{ tokenUrl: string, clientId: string, clientSecret: string, refreshToken?: string }} client
 * @returns {{ provide: Function, forget: () => void }} `provide` is nodemailer's `oauth2_provision_cb`
 */
export function accessTokens(client) {
  let token;
  async function current(wasRefused) {
    const isUsable = !wasRefused && token?.expiresAt > Date.now();
    if (!isUsable) token = await fetchToken(client);
    return token;
  }
  return {
    provide(_user, wasRefused, done) {
      current(wasRefused).then(({ value, expiresAt }) => done(null, value, expiresAt), done);
    },
    forget: () => void (token = undefined),
  };
}
