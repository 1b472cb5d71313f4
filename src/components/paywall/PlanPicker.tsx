import type { ReactElement } from "react";
import { View } from "react-native";

import { calculateAnnualSavingPercent } from "../../domain/entitlement/calculateAnnualSavingPercent";
import { SUBSCRIPTION_PLANS } from "../../domain/entitlement/subscription";
import { MISSING_VALUE } from "../../i18n/createFormatter";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { useI18n } from "../common/useI18n";
import { PlanOption } from "./PlanOption";
import type { Paywall } from "./usePaywall";

export function PlanPicker({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useI18n();
  const { products, selectedProduct, request } = paywall;

  if (products.length === 0) {
    return (
      <View className="gap-2.5">
        {SUBSCRIPTION_PLANS.map((plan) => (
          <Card key={plan} className="min-h-[58px] flex-row items-center gap-3 px-4">
            <View className="h-[22px] w-[22px] rounded-full bg-inset" />
            <AppText variant="heading" tone="muted" className="flex-1">
              {t(`paywall.plans.${plan}`)}
            </AppText>
            {request.activity ? (
              <View className="h-4 w-24 rounded-full bg-inset" />
            ) : (
              <AppText tone="muted">{MISSING_VALUE}</AppText>
            )}
          </Card>
        ))}
      </View>
    );
  }

  const annualSavingPercent = calculateAnnualSavingPercent(products);
  return (
    <View role="radiogroup" aria-label={t("paywall.planPicker")} className="gap-2.5">
      {products.map((product) => (
        <PlanOption
          key={product.plan}
          product={product}
          savingPercent={product.plan === "annual" ? annualSavingPercent : null}
          isSelected={product === selectedProduct}
          isDisabled={request.activity !== undefined}
          onSelect={() => paywall.selectPlan(product.plan)}
        />
      ))}
    </View>
  );
}
