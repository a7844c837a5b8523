import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { MINUTE } from "@practicum-logbook/domain";
import express from "express";
import { onTestFinished } from "vitest";
import { smtpError, startSmtpServer } from "./smtp.js";

const MAILBOX = "logbook@example.org";
const CLIENT = { id: "demo-client", secret: "demo/secret+1" };
const MAILS_PER_MINUTE = 30;

export const PASSWORD = "demo-password";
export const REFRESH_TOKEN = "demo-refresh-token";

function refusalOf({ client_id: id, client_secret: secret, grant_type: grant, refresh_token: token, scope }) {
  if (id !== CLIENT.id || secret !== CLIENT.secret) return "invalid_client";
  if (grant === "refresh_token") return token === REFRESH_TOKEN ? null : "invalid_grant";
  if (grant !== "client_credentials") return "unsupported_grant_type";
  return scope === "https://outlook.office365.com/.default" ? null : "invalid_scope";
}

async function startTokenService(provider) {
  const server = express()
    .post("/token", express.urlencoded(), ({ body }, response) => {
      if (provider.isTokenServiceDown) return response.sendStatus(503);
      const error = refusalOf(body);
      if (error) return response.status(400).json({ error });
      provider.tokens.push(randomUUID());
      return response.json({ access_token: provider.tokens.at(-1), token_type: "Bearer", expires_in: 3599 });
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/token`;
}

/**
 * Stands in for a hosted mail service until the test ends: an OAuth2 token service, and an SMTP server that
 * needs a login and has Microsoft 365's limits of 30 mails a minute and 3 connections.
 * @param {{ key: Buffer, cert: Buffer }} [tls] with it, a login needs STARTTLS
 * @returns {Promise<object>} `settings` are the variables that sign in by OAuth2, `tokens` are those that work,
 *   and `throttled` counts the mails that were over the limit
 */
export async function startMailProvider(tls) {
  const provider = { tokens: [], throttled: 0, isTokenServiceDown: false };
  const smtp = await startSmtpServer({
    ...(tls && { ...tls, disabledCommands: [] }),
    authOptional: false,
    authMethods: ["PLAIN", "XOAUTH2"],
    mostConnections: 3,
    onAuth({ username, password, accessToken }, _session, done) {
      const isRight =
        username === MAILBOX && (password === PASSWORD || provider.tokens.includes(accessToken));
      done(isRight ? null : smtpError("535 5.7.3 Authentication unsuccessful"), { user: username });
    },
    onMailFrom({ address }, _session, done) {
      if (address !== MAILBOX) return done(smtpError("550 5.7.60 Not allowed to send as this sender"));
      if (smtp.mails.at(-MAILS_PER_MINUTE)?.at > Date.now() - MINUTE) {
        provider.throttled += 1;
        return done(smtpError("421 4.4.2 Too many messages"));
      }
      return done();
    },
  });
  onTestFinished(smtp.close);
  const settings = {
    SMTP_URL: smtp.url.replace("//", `//${encodeURIComponent(MAILBOX)}@`),
    SMTP_OAUTH_TOKEN_URL: await startTokenService(provider),
    SMTP_OAUTH_CLIENT_ID: CLIENT.id,
    SMTP_OAUTH_CLIENT_SECRET: CLIENT.secret,
    MAIL_FROM: MAILBOX,
  };
  return Object.assign(provider, { smtp, settings });
}
