import { send } from "./api";

// The session token of a sign-out that the server has yet to hear of. Once it has expired, that is all it can do.
const KEY = "practicum-logbook-sign-outs";

const owed = () => JSON.parse(localStorage.getItem(KEY)) ?? [];

function keep(tokens) {
  if (tokens.length > 0) localStorage.setItem(KEY, JSON.stringify(tokens));
  else localStorage.removeItem(KEY);
}

// A 401 means that the session has ended already.
const hasEnded = (token) =>
  send({ method: "post", url: "/auth/sign-out" }, token).then(
    (reply) => reply?.success,
    (error) => error.status === 401,
  );

/** Tells the server of each sign-out that it has yet to hear of. One that fails is kept for next time. */
export async function finishSignOuts() {
  for (const token of owed()) {
    if (await hasEnded(token)) keep(owed().filter((other) => other !== token));
  }
}

/**
 * Ends a session on the server, now or when it can next be reached.
 * @param {string} sessionToken
 */
export function endSession(sessionToken) {
  keep([...owed(), sessionToken]);
  return finishSignOuts();
}
