import { create } from "zustand";
import { host } from "@/device/host";
import { resumeSession, signIn, signOut } from "@/services/session/session.service";
import { queryClient, refreshQueries } from "./queryClient";
import { useSyncStore } from "./sync.store";

/**
 * Who is signed in. `status` is `starting`, `signedOut`, `signedIn`, or `failed` with an `error`
 * if the logbook could not be opened. `phone` is what services take.
 */
export const useSessionStore = create(() => ({ status: "starting", phone: null, error: null }));

let starting = null;
let signingOut = null;

function enter(phone) {
  const previous = useSessionStore.getState().phone;
  useSyncStore.setState(useSyncStore.getInitialState());
  if (phone !== previous) {
    if (previous) previous.onSyncState = () => {};
    queryClient.clear();
    if (phone) {
      phone.onSyncState = useSyncStore.setState;
      phone.db.subscribe(refreshQueries);
    }
  }
  useSessionStore.setState({ status: phone ? "signedIn" : "signedOut", phone, error: null });
}

/**
 * Opens the last student's logbook, once, for the screens and the background task alike.
 * After a failure, calling it again tries again: a locked secure store is not a sign-out.
 * @returns {Promise<import("@/services/phone").Phone | null>}
 */
export async function startSession() {
  starting ??= resumeSession(host).then(enter, (error) => {
    starting = null;
    useSessionStore.setState({ status: "failed", error });
  });
  await starting;
  return useSessionStore.getState().phone;
}

/**
 * Signs in: for the first time, again after the session ran out, or as another student.
 * @param {{ email: string, code?: string, passkey?: object }} credentials
 */
export async function beginSession(credentials) {
  await Promise.allSettled([signingOut]);
  enter(await signIn(host, credentials, useSessionStore.getState().phone));
}

/**
 * Signs out, and wipes the student's logbook from this phone.
 * @param {{ discardUnsynced?: boolean }} [options]
 */
export function endSession(options) {
  signingOut = signOut(useSessionStore.getState().phone, { ...options, onClosing: () => enter(null) });
  return signingOut;
}
