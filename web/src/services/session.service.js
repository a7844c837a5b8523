import { emailSchema, codeSchema, parseOrRefuse, RuleError } from "@practicum-logbook/domain";
import { setSession } from "@/store/session.store";
import { randomId } from "@/utils/randomId";
import { call } from "./api";

/**
 * Mails a sign-in code.
 * @param {string} email
 */
export function requestCode(email) {
  return call("post", "/auth/code", { data: { email: parseOrRefuse(emailSchema, email) } });
}

/**
 * Signs a member of staff in with a mailed code.
 * @param {{ email: string, code: string, remember: boolean }} form
 */
export async function signIn({ email, code, remember }) {
  const data = { email, code: parseOrRefuse(codeSchema, code), deviceId: randomId() };
  const { user, sessionToken, refreshToken } = await call("post", "/auth/verify", { data });
  if (user.role === "student") {
    await call("post", "/auth/sign-out", { headers: { Authorization: `Bearer ${sessionToken}` } });
    throw new RuleError("student", "This site is for staff. Students sign in to the Practicum Logbook app.");
  }
  setSession({ user, sessionToken, refreshToken, remember });
}

/** Ends the session on the server, and in this browser even if the server can't be reached. */
export function signOut() {
  return call("post", "/auth/sign-out").finally(() => setSession(null));
}
