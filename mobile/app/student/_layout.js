import { Stack, router } from "expo-router";
import { useEffect, useRef } from "react";
import { hideWhenCovered } from "@/components/app/covering";
import { STACK_OPTIONS } from "@/components/app/stackOptions";
import { usePhone } from "@/hooks/useLogbook";
import { useNotifications } from "@/hooks/useNotifications";
import { useSignInPrompt } from "@/hooks/useSession";
import { useAutomaticSync } from "@/hooks/useSync";

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

// These follow the route and the sync, and would render the stack again with each change if they were in it.
function BackgroundWork({ phone }) {
  useAutomaticSync(phone);
  useNotifications(phone);
  useSignInPrompt();
  return null;
}

function Logbook({ phone }) {
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS} screenLayout={hideWhenCovered} />
      <BackgroundWork phone={phone} />
    </>
  );
}

/** The signed-in part of the app. Nothing on its screens carries over to another student. */
export default function StudentLayout() {
  const phone = usePhone();
  const last = useRef(phone);

  useEffect(() => {
    if (phone && phone !== last.current) router.dismissTo("/student");
    last.current = phone;
  }, [phone]);

  return phone && <Logbook key={phone.studentId} phone={phone} />;
}
