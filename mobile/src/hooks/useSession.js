import { MINUTE } from "@practicum-logbook/domain";
import { router, useSegments } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { onForegroundChange } from "@/device/appState";
import { host } from "@/device/host";
import { onComingOnline } from "@/device/network";
import { dismissNotifications } from "@/device/notifications";
import { assertPasskey, createPasskey } from "@/device/passkeys";
import { becomeSoleWindow } from "@/device/soleWindow";
import { enrolPasskey, passkeySignInOptions, requestCode } from "@/services/session/session.service";
import { checkSignOut } from "@/services/session/signOutCheck.service";
import { finishSignOuts } from "@/services/session/signOuts";
import { beginSession, endSession, startSession, useSessionStore } from "@/store/session.store";
import { useSyncStore } from "@/store/sync.store";
import { useLogbookAction } from "./useLogbook";

/**
 * Opens the last student's logbook as the app starts.
 * @returns {{ status: string, error: Error | null, retry: () => void }} the session's status, or `openElsewhere`
 */
export function useStartUp() {
  const { status, error } = useSessionStore();
  const [openElsewhere, setOpenElsewhere] = useState(false);

  useEffect(() => {
    becomeSoleWindow(() => setOpenElsewhere(true)).then(
      () => startSession().then(() => setOpenElsewhere(false)),
      (cause) => useSessionStore.setState({ status: "failed", error: cause }),
    );
  }, []);

  return { status: openElsewhere ? "openElsewhere" : status, error, retry: startSession };
}

/**
 * Whether a logbook is open, and whether its session has run out. One that has is still usable, but can't sync.
 * @returns {{ signedIn: boolean, expired: boolean }}
 */
export function useAccess() {
  const signedIn = useSessionStore(({ status }) => status === "signedIn");
  const expired = useSyncStore(({ problem }) => problem?.kind === "signed_out");
  return { signedIn, expired };
}

/** Opens sign-in once when the session runs out. It waits for the tabs, so as not to cut into a form or a sign-off. */
export function useSignInPrompt() {
  const { expired } = useAccess();
  const onTabs = useSegments().includes("(tabs)");
  const asked = useRef(false);

  useEffect(() => {
    if (!expired) asked.current = false;
    else if (onTabs && !asked.current) {
      asked.current = true;
      router.push("/auth/sign-in");
    }
  }, [expired, onTabs]);
}

const SIGN_IN_STEPS = {
  sendCode: ({ email }) => requestCode(host, email),
  code: ({ email, code }) => beginSession({ email, code }),
  async passkey({ email }) {
    const passkey = await assertPasskey(await passkeySignInOptions(host, email));
    if (passkey) await beginSession({ email, passkey });
  },
};

/** Runs one step of signing in at a time: `run("sendCode" | "code" | "passkey", { email, code })`. */
export function useSignIn() {
  const [step, setStep] = useState(null);
  const action = useLogbookAction((_phone, name, values) => {
    setStep(name);
    return SIGN_IN_STEPS[name](values);
  });
  return { ...action, running: action.pending ? step : null };
}

/** Adds a passkey. The value of `run` says whether the student went through with it. */
export const useEnrolPasskey = () => useLogbookAction((phone) => enrolPasskey(phone, createPasskey));

/** Finds what signing out now could lose, as the value of `run`. */
export const useSignOutCheck = () => useLogbookAction(checkSignOut);

/** Finishes sign-outs that were made with no signal, whenever the signal may be back. */
export function useOwedSignOuts() {
  const hasStarted = useSessionStore(({ status }) => status === "signedIn" || status === "signedOut");

  useEffect(() => {
    if (!hasStarted) return undefined;
    // The secure store may be locked. The sign-outs then wait for the next try.
    const finish = () => finishSignOuts(host).catch((error) => console.warn(error.message));
    finish();
    const timer = setInterval(finish, MINUTE);
    const stops = [() => clearInterval(timer), onComingOnline(finish), onForegroundChange(finish)];
    return () => stops.forEach((stop) => stop());
  }, [hasStarted]);
}

/** Signs out and wipes the logbook: `run({ discardUnsynced })`. */
export function useSignOut() {
  return useLogbookAction(async (_phone, options) => {
    await endSession(options);
    await dismissNotifications();
  });
}
