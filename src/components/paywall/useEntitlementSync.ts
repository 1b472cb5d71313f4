import { useEffect } from "react";

import { useAppStore } from "../../store/appStoreContext";
import { useServices } from "../common/useServices";
import { saveSubscriptionStatus } from "./saveSubscriptionStatus";

/**
 * Checks the subscription at launch, on return to the foreground and on a store update.
 * Call it once, after the stored data has loaded.
 */
export function useEntitlementSync(): void {
  const { billing, clock, system } = useServices();
  const store = useAppStore();

  useEffect(() => {
    function checkSubscription(): void {
      const entitlementAtRequest = store.getState().entitlement;
      billing.getStatus().then(
        (status) =>
          saveSubscriptionStatus(store, {
            status,
            responseDate: clock.getDate(),
            entitlementAtRequest,
          }),
        // An unreachable store leaves the cached entitlement in force.
        () => undefined,
      );
    }

    const removeStatusListener = billing.addStatusListener(checkSubscription);
    const removeForegroundListener = system.addForegroundListener((isForeground) => {
      if (isForeground) checkSubscription();
    });
    checkSubscription();
    return () => {
      removeStatusListener();
      removeForegroundListener();
    };
  }, [billing, clock, system, store]);
}
