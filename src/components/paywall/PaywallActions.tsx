import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../common/AppText";
import { useI18n } from "../common/useI18n";
import { BillingNoticeBanner } from "./BillingNoticeBanner";
import { PaywallButtons } from "./PaywallButtons";
import type { Paywall } from "./usePaywall";

const LEGAL_LINKS = [
  { routeName: "Terms", labelKey: "legal.terms.title" },
  { routeName: "Privacy", labelKey: "legal.privacy.title" },
] as const;

export function PaywallActions({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { request, selectedProduct } = paywall;

  return (
    <View className="px-5 pt-3">
      {request.notice && (
        <View className="pb-2.5">
          <BillingNoticeBanner notice={request.notice} />
        </View>
      )}
      <PaywallButtons paywall={paywall} />
      <AppText variant="caption" tone="muted" className="text-center">
        {selectedProduct
          ? t(`paywall.renewal.${selectedProduct.plan}`, { price: selectedProduct.displayPrice })
          : t("paywall.renewal.withoutPrice")}
      </AppText>
      <View className="flex-row justify-center">
        {LEGAL_LINKS.map(({ routeName, labelKey }) => (
          <Pressable
            key={routeName}
            role="link"
            onPress={() => navigation.navigate(routeName)}
            className="min-h-11 shrink justify-center px-3 active:opacity-50"
          >
            <AppText variant="caption" tone="muted" className="text-center underline">
              {t(labelKey)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
