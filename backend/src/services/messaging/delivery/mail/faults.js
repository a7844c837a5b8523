/**
 * @typedef {object} Fault
 * @property {"noSuchAddress" | "addressBusy" | "addressBarred" | "wrongSetting" | "unavailable"} kind
 * @property {string} words what happened and what to do, for the operator
 */

// Enhanced status codes are from RFC 3463. Those that end in 1.0, 1.7 and 1.8 can be about the sender.
const STATUS = /\b[45]\.\d{1,3}\.\d{1,3}\b(?!\.\d)/;
const ABOUT_THE_ADDRESS = /^\d\.(1\.(1|2|3|6|10)|2\.[12])$/;
// Microsoft 365 answers this for a mailbox that it does not have, and also when it will not relay.
const UNCLEAR = "5.4.1";
// Google's daily limit passes, though its code says "for good".
const DAILY_LIMIT = "5.4.5";
// A server that gives no such code leaves only its wording to go by.
const ABOUT_PERMISSION = /relay|auth|sender|denied|permit|polic|block/i;
const UNTRUSTED_CERTIFICATE = /SELF_SIGNED|UNABLE_TO_(VERIFY|GET_ISSUER)/;

const statusOf = (response) => STATUS.exec(response)?.[0];
const isPermanent = ({ response, responseCode }) => responseCode >= 500 && statusOf(response) !== DAILY_LIMIT;

function kindOfRefusedRecipient(error) {
  const status = statusOf(error.response);
  if (!isPermanent(error)) return ABOUT_THE_ADDRESS.test(status) ? "addressBusy" : "unavailable";
  const wording = error.response.replace(/\S+@\S+/g, "");
  const isGone = status ? ABOUT_THE_ADDRESS.test(status) : !ABOUT_PERMISSION.test(wording);
  return isGone ? "noSuchAddress" : "addressBarred";
}

function cureOf(error, { smtpOAuth }) {
  const { code, originalCode, command, tokenStatus, cause } = error;
  const isForGood = isPermanent(error);
  if (code === "EAUTH" && cause?.code === "ENOTFOUND") return "Check the host in SMTP_OAUTH_TOKEN_URL.";
  if (tokenStatus < 500 && tokenStatus !== 429) {
    const refresh = smtpOAuth.refreshToken
      ? ", and SMTP_OAUTH_REFRESH_TOKEN, which may have been revoked"
      : "";
    return `Check SMTP_OAUTH_TOKEN_URL, SMTP_OAUTH_CLIENT_ID and SMTP_OAUTH_CLIENT_SECRET, which may have expired${refresh}.`;
  }
  if (code === "EAUTH" && (isForGood || command === "API")) {
    return smtpOAuth
      ? "Check the user in SMTP_URL, and that SMTP_OAUTH_CLIENT_ID may send as that mailbox."
      : "Check the user and password in SMTP_URL, which must be percent-encoded. A server that takes no passwords needs the SMTP_OAUTH_ settings.";
  }
  if (command === "STARTTLS" && isForGood) {
    return "Give SMTP_URL a port that offers STARTTLS, usually 587, or use smtps:// and 465.";
  }
  if (originalCode?.startsWith("ERR_SSL_")) {
    return "Check the start of SMTP_URL: smtps:// is for port 465, and smtp:// for 587 or 25.";
  }
  if (UNTRUSTED_CERTIFICATE.test(originalCode)) {
    return "Check the host in SMTP_URL. If its certificate is from your own authority, name that authority's file in NODE_EXTRA_CA_CERTS.";
  }
  if (["ENOTFOUND", "ERR_TLS_CERT_ALTNAME_INVALID"].includes(originalCode)) {
    return "Check the host in SMTP_URL, which must be the name on the mail server's certificate.";
  }
  if (isForGood && ["MAIL FROM", "DATA"].includes(command)) {
    return "Check that SMTP_URL has a login, and that it may send as MAIL_FROM.";
  }
  return null;
}

const ADVICE = {
  addressBarred:
    "Check that SMTP_URL has a login, and ask the mail server's owner to let it send from MAIL_FROM to any address.",
  unavailable: "If the mail server is not down or busy, check the host and port in SMTP_URL.",
};

/**
 * Tells whether a refusal of the recipient may mean only that there is no such mailbox.
 * @param {Error} error
 * @returns {boolean}
 */
export const mayBeUnknownAddress = (error) => statusOf(error.response) === UNCLEAR;

/**
 * Works out whose fault one of nodemailer's errors is.
 * @param {Error} error
 * @param {{ smtpOAuth?: object }} settings
 * @returns {Fault}
 */
export function faultOf(error, settings) {
  const cure = cureOf(error, settings);
  const isAboutRecipient = error.command === "RCPT TO" && error.responseCode;
  const kind = cure ? "wrongSetting" : isAboutRecipient ? kindOfRefusedRecipient(error) : "unavailable";
  const isTokenServiceDown = kind === "unavailable" && error.code === "EAUTH" && !error.responseCode;
  const advice = isTokenServiceDown
    ? "If the token service is not down, check SMTP_OAUTH_TOKEN_URL."
    : ADVICE[kind];
  const said = error.message.replace(/\s+/g, " ").replace(/[.\s]*$/, ".");
  return { kind, words: [said, cure ?? advice].filter(Boolean).join(" ") };
}
