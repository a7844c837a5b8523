import { MINUTE } from "@practicum-logbook/domain";
import { useEffect } from "react";
import { useLocation } from "react-router";
import { finishSignOuts } from "@/services/signOuts";
import { updateUser } from "@/store/session.store";
import { useApiQuery } from "./useApi";

/** Keeps the signed-in user as the server has them, since a coordinator may change their role or name. */
export function useFreshUser() {
  const { data: me, refetch } = useApiQuery("/staff/me");
  const { pathname } = useLocation();

  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [pathname, refetch]);

  useEffect(() => {
    if (me) updateUser(me);
  }, [me]);
}

/** Finishes sign-outs that were made with no connection, for as long as it is mounted. */
export function useUnfinishedSignOuts() {
  useEffect(() => {
    finishSignOuts();
    const timer = setInterval(finishSignOuts, MINUTE);
    window.addEventListener("online", finishSignOuts);
    return () => {
      clearInterval(timer);
      window.removeEventListener("online", finishSignOuts);
    };
  }, []);
}
