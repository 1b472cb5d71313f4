import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import type { TimingAccess } from "../../domain/entitlement/getTimingAccess";
import type { BillingPlan, SubscriptionProduct } from "../../domain/entitlement/subscription";
import type { ScreenProps } from "../../navigation/routeParams";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import { TIMER_ROUTE_NAMES } from "./timerRouteNames";
import { type BillingRequest, useBillingRequest } from "./useBillingRequest";
import { useTimingAccess } from "./useTimingAccess";

export interface Paywall {
  access: TimingAccess;
  request: BillingRequest;
  /** Empty until the store has answered. */
  products: SubscriptionProduct[];
  selectedProduct?: SubscriptionProduct;
  selectPlan(plan: BillingPlan): void;
  loadProducts(): void;
  purchasePlan(plan: BillingPlan): void;
}

export function usePaywall({ navigation, route }: ScreenProps<"Paywall">): Paywall {
  const { t } = useI18n();
  const { billing } = useServices();
  const { showToast } = useToast();
  const access = useTimingAccess();
  const isFocused = useIsFocused();
  const request = useBillingRequest();
  const [products, setProducts] = useState<SubscriptionProduct[]>([]);
  const [selectedPlan, selectPlan] = useState<BillingPlan>();

  const { startRequest } = request;
  const loadProducts = useCallback(
    () =>
      startRequest("loadingPrices", async () => {
        setProducts(await billing.getProducts());
        return undefined;
      }),
    [startRequest, billing],
  );
  useEffect(loadProducts, [loadProducts]);

  // This follows the entitlement, not the purchase call, so a restore or a late approval also continues.
  const { timerRequest } = route.params;
  const isSubscribed = access.kind === "subscribed";
  useEffect(() => {
    if (!isSubscribed || !isFocused || !timerRequest) return;
    const { mode, ...timerParams } = timerRequest;
    showToast({ message: t("paywall.success.title") });
    navigation.replace(TIMER_ROUTE_NAMES[mode], timerParams);
  }, [isSubscribed, isFocused, timerRequest, navigation, showToast, t]);

  return {
    access,
    request,
    products,
    selectedProduct: products.find(({ plan }) => plan === selectedPlan) ?? products[0],
    selectPlan,
    loadProducts,
    purchasePlan: (plan) => startRequest("purchasing", () => billing.purchase(plan)),
  };
}
