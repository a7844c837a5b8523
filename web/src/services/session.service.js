import { emailSchema, codeSchema, parseOrRefuse, RuleError } from "@practicum-logbook/domain";
import { setSession, useSessionStore } from "@/store/session.store";
import { randomId } from "@/utils/randomId";
import { call } from "./api";
import { endSession } from "./signOuts";

// After a lost reply, a code works again only for the device that sent it.
const deviceId = randomId();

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
  const data = { email, code: parseOrRefuse(codeSchema, code), deviceId };
  const { user, sessionToken, refreshToken } = await call("post", "/auth/verify", { data });
  if (user.role === "student") {
    await endSession(sessionToken);
    throw new RuleError("student", "This site is for staff. Students sign in to the Practicum Logbook app.");
  }
  setSession({ user, sessionToken, refreshToken, remember });
}

/**
 * Moves to the user's login in another program, and ends the session that they had.
 * @param {string} programId
 */
export async function switchProgram(programId) {
  const { user, sessionToken, refreshToken } = await call("post", "/auth/switch", { data: { programId } });
  const { remember, sessionToken: ending } = useSessionStore.getState().session;
  setSession({ user, sessionToken, refreshToken, remember });
  endSession(ending);
}

/** Ends the session in this browser at once, and on the server as soon as that can be reached. */
export function signOut() {
  const ended = endSession(useSessionStore.getState().session.sessionToken);
  setSession(null);
  return ended;
}
