import { create } from "zustand";

const KEY = "practicum-logbook-site";

const stored = () => JSON.parse(sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY));

/** Who is signed in: `{ user, sessionToken, refreshToken, remember }`, or `null`. */
export const useSessionStore = create(() => ({ session: stored() }));

/**
 * Keeps a session, or ends it. This login signs without a PIN and ward computers are shared,
 * so it outlives the tab only if its owner asked for that.
 * @param {object | null} session
 */
export function setSession(session) {
  if (session) (session.remember ? localStorage : sessionStorage).setItem(KEY, JSON.stringify(session));
  else for (const storage of [sessionStorage, localStorage]) storage.removeItem(KEY);
  useSessionStore.setState({ session });
}

/**
 * Takes the server's word for the signed-in user's name and role.
 * @param {{ id: string, name: string, role: string }} latest
 */
export function updateUser({ id, name, role }) {
  const { session } = useSessionStore.getState();
  if (session?.user.id !== id || (session.user.name === name && session.user.role === role)) return;
  setSession({ ...session, user: { ...session.user, name, role } });
}

/** The signed-in user. */
export const useUser = () => useSessionStore((state) => state.session?.user);

// Another tab refreshed the tokens or signed out.
window.addEventListener("storage", () => useSessionStore.setState({ session: stored() }));
