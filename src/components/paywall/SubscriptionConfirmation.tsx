import CheckIcon from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { BillingPlan } from "../../domain/entitlement/subscription";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";

interface SubscriptionConfirmationProps {
  plan: BillingPlan;
  onDone: () => void;
}

export function SubscriptionConfirmation({
  plan,
  onDone,
}: SubscriptionConfirmationProps): ReactElement {
  const { t } = useI18n();
  return (
    <View className="flex-1 p-5">
      <View className="flex-1 items-center justify-center gap-2">
        <View className="mb-3 h-20 w-20 items-center justify-center rounded-full bg-successSurface">
          <Icon icon={CheckIcon} size={40} tone="success" />
        </View>
        <AppText role="heading" variant="figure" className="text-center">
          {t("paywall.success.title")}
        </AppText>
        <AppText tone="muted" className="max-w-sm text-center">
          {t(`paywall.success.${plan}`)}
        </AppText>
      </View>
      <Button label={t("common.done")} onPress={onDone} />
    </View>
  );
}
