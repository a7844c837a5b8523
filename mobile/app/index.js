import { Redirect } from "expo-router";
import { useAccess } from "@/hooks/useSession";

/** Where the app opens, and where the guard sends anyone whom it turns away. */
export default function Index() {
  const { signedIn } = useAccess();
  return <Redirect href={signedIn ? "/student" : "/auth/sign-in"} />;
}
