import { useCallback, useEffect, useRef, useState } from "react";

import type { BillingResult } from "../../platform/BillingService";
import { useAppStore } from "../../store/appStoreContext";
import { useServices } from "../common/useServices";
import { saveSubscriptionStatus } from "./saveSubscriptionStatus";
import { useTimingAccess } from "./useTimingAccess";

const BILLING_TIMEOUT_MS = 15_000;

export type BillingActivity = "loadingPrices" | "purchasing" | "restoring";
export type BillingNotice =
  "pending" | "timedOut" | "unreachable" | "nothingToRestore" | "restored";

interface RequestState {
  activity?: BillingActivity;
  notice?: BillingNotice;
}

export interface BillingRequest extends RequestState {
  /** `sendRequest` resolves to undefined when the request cannot change the subscription. */
  startRequest(
    activity: BillingActivity,
    sendRequest: () => Promise<BillingResult | undefined>,
  ): void;
  restorePurchases(): void;
  cancelRequest(): void;
}

/**
 * Tracks one store request at a time. A store request cannot be aborted: Cancel, the timeout and
 * unmounting only end the wait, and a purchase that completes afterwards is still saved.
 */
export function useBillingRequest(): BillingRequest {
  const { billing, clock } = useServices();
  const store = useAppStore();
  const [requestState, setRequestState] = useState<RequestState>({});
  const currentRequestIdRef = useRef(0);
  /** Set synchronously, so that a repeated press before the next render sends no second request. */
  const isWaitingRef = useRef(false);

  useEffect(() => {
    isWaitingRef.current = requestState.activity !== undefined;
    if (!requestState.activity) return;
    const timeoutId = setTimeout(() => setRequestState({ notice: "timedOut" }), BILLING_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [requestState]);

  // A plan that arrives through a store update supersedes a notice such as "pending".
  const isSubscribed = useTimingAccess().kind === "subscribed";
  useEffect(() => {
    if (!isSubscribed) return;
    setRequestState((state) => (state.notice && state.notice !== "restored" ? {} : state));
  }, [isSubscribed]);

  const startRequest = useCallback<BillingRequest["startRequest"]>(
    (activity, sendRequest) => {
      if (isWaitingRef.current) return;
      isWaitingRef.current = true;
      currentRequestIdRef.current += 1;
      const requestId = currentRequestIdRef.current;
      const entitlementAtRequest = store.getState().entitlement;

      function applyResult(result: BillingResult | undefined): BillingNotice | undefined {
        if (result?.outcome === "pending") return "pending";
        if (result?.outcome !== "completed") return undefined;
        saveSubscriptionStatus(store, {
          status: result.status,
          responseDate: clock.getDate(),
          entitlementAtRequest,
        });
        if (activity !== "restoring") return undefined;
        return store.getState().entitlement.activePlan === "none" ? "nothingToRestore" : "restored";
      }

      setRequestState({ activity });
      sendRequest()
        .then(applyResult, (): BillingNotice => "unreachable")
        .then((notice) => {
          if (requestId === currentRequestIdRef.current) setRequestState({ notice });
        });
    },
    [store, clock],
  );

  return {
    ...requestState,
    startRequest,
    restorePurchases: () => startRequest("restoring", () => billing.restore()),
    cancelRequest() {
      currentRequestIdRef.current += 1;
      setRequestState({});
    },
  };
}
