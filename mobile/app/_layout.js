import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { hideWhenCovered } from "@/components/app/covering";
import { STACK_OPTIONS } from "@/components/app/stackOptions";
import { StartUp } from "@/components/app/StartUp";
import { useAccess } from "@/hooks/useSession";
import { queryClient } from "@/store/queryClient";

export { CrashScreen as ErrorBoundary } from "@/components/app/CrashScreen";

preventAutoHideAsync();

function GuardedStack() {
  const { signedIn, expired } = useAccess();
  return (
    <Stack screenOptions={STACK_OPTIONS} screenLayout={hideWhenCovered}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="student" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn || expired}>
        <Stack.Screen name="auth/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

/** What every screen needs around it. */
export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="dark" />
            <StartUp>
              <GuardedStack />
            </StartUp>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
