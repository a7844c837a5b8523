import { expect, test } from "vitest";
import { faultOf } from "./faults.js";

// What nodemailer makes of a failed `fetch` for a token. A test can't ask a real name server.
const failedFetch = (code) =>
  Object.assign(new TypeError("fetch failed", { cause: { code } }), {
    code: "EAUTH",
    command: "AUTH XOAUTH2",
  });

test.each([
  ["ENOTFOUND", "wrongSetting"],
  ["EAI_AGAIN", "unavailable"],
])("a token service whose name gives %s is %s", (code, kind) => {
  expect(faultOf(failedFetch(code), { smtpOAuth: {} })).toEqual({
    kind,
    words: expect.stringContaining("SMTP_OAUTH_TOKEN_URL"),
  });
});
