import { QueryClient } from "@tanstack/react-query";
import { useSessionStore } from "@/store/session.store";

const isWorthRetrying = (failures, { status }) => failures < 1 && (!status || status >= 500);

// With no connection a call should fail and say so, and not wait to sign something later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: isWorthRetrying },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

// The next person at this computer sees nothing of the last one's.
useSessionStore.subscribe((now, before) => {
  if (before.session && now.session?.user.id !== before.session.user.id) queryClient.clear();
});
