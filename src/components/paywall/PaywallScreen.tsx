import { clsx } from "clsx";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import type { ScreenProps } from "../../navigation/routeParams";
import { AppText } from "../common/AppText";
import { Divider } from "../common/Divider";
import { IconButton } from "../common/IconButton";
import { Logo } from "../common/Logo";
import { Screen } from "../common/Screen";
import { useI18n } from "../common/useI18n";
import { PaywallActions } from "./PaywallActions";
import { PaywallBenefits } from "./PaywallBenefits";
import { PlanPicker } from "./PlanPicker";
import { SubscriptionConfirmation } from "./SubscriptionConfirmation";
import { usePaywall } from "./usePaywall";

/** Below this window height, the plans come first so that they are visible without scrolling. */
const MIN_REGULAR_HEIGHT = 780;

export function PaywallScreen(screenProps: ScreenProps<"Paywall">): ReactElement {
  const { t } = useI18n();
  const { height, fontScale } = useWindowDimensions();
  const paywall = usePaywall(screenProps);
  const { access } = paywall;
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;

  function closePaywall(): void {
    // A repeated press would also close the screen below.
    if (screenProps.navigation.isFocused()) screenProps.navigation.goBack();
  }

  if (access.kind === "subscribed") {
    return (
      <Screen>
        <SubscriptionConfirmation plan={access.plan} onDone={closePaywall} />
      </Screen>
    );
  }

  return (
    <Screen>
      <View className="absolute right-2 top-2 z-10 rounded-full bg-background">
        <IconButton icon={XIcon} label={t("common.close")} onPress={closePaywall} />
      </View>
      <ScrollView alwaysBounceVertical={false}>
        <View className={clsx("gap-4 px-5 pb-3", isCompact ? "pt-4" : "pt-7")}>
          {!isCompact && <Logo size={68} />}
          <View className="gap-1">
            <AppText role="heading" variant={isCompact ? "figure" : "title"} className="pr-8">
              {t("paywall.title")}
            </AppText>
            <AppText tone="muted">
              {access.isLocked
                ? t(`paywall.subtitle.${access.kind}`)
                : t("paywall.subtitle.trial", { count: access.remainingDayCount })}
            </AppText>
          </View>
          {!isCompact && <PaywallBenefits />}
          <PlanPicker paywall={paywall} />
          {isCompact && <PaywallBenefits />}
        </View>
      </ScrollView>
      {isCompact && <Divider />}
      <PaywallActions paywall={paywall} />
    </Screen>
  );
}
