import XIcon from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import type { ScreenProps } from "../../navigation/routeParams";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { useI18n } from "../common/useI18n";
import { PaywallActions } from "./PaywallActions";
import { PaywallIntroduction } from "./PaywallIntroduction";
import { PlanPicker } from "./PlanPicker";
import { SubscriptionConfirmation } from "./SubscriptionConfirmation";
import { usePaywall } from "./usePaywall";

export function PaywallScreen(screenProps: ScreenProps<"Paywall">): ReactElement {
  const { t } = useI18n();
  const paywall = usePaywall(screenProps);
  const { access } = paywall;
  const closePaywall = (): void => screenProps.navigation.goBack();

  if (access.kind === "subscribed") {
    return (
      <Screen>
        <SubscriptionConfirmation plan={access.plan} onDone={closePaywall} />
      </Screen>
    );
  }

  return (
    <Screen>
      <View className="absolute right-3 top-2 z-10 rounded-full bg-background">
        <IconButton icon={XIcon} label={t("common.close")} onPress={closePaywall} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center gap-5 px-5 pb-3 pt-4"
      >
        <PaywallIntroduction access={access} />
        <PlanPicker paywall={paywall} />
      </ScrollView>
      <PaywallActions paywall={paywall} />
    </Screen>
  );
}
