import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { getTimingAccess } from "../../domain/entitlement/getTimingAccess";
import type { TimerRequest } from "../../navigation/routeParams";
import { useAppStore } from "../../store/appStoreContext";
import { useServices } from "../common/useServices";
import { TIMER_ROUTE_NAMES } from "./timerRouteNames";

/** The only way into a timer. Access is evaluated at the call, so a stale screen cannot bypass it. */
export function useOpenTimer(): (request: TimerRequest) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const { clock } = useServices();

  return useCallback(
    (timerRequest) => {
      if (getTimingAccess(store.getState().entitlement, clock.getDate()).isLocked) {
        navigation.navigate("Paywall", { timerRequest });
        return;
      }
      const { mode, ...timerParams } = timerRequest;
      navigation.navigate(TIMER_ROUTE_NAMES[mode], timerParams);
    },
    [navigation, store, clock],
  );
}
