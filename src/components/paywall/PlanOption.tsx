import { clsx } from "clsx";
import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { SubscriptionProduct } from "../../domain/entitlement/subscription";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";

interface PlanOptionProps {
  product: SubscriptionProduct;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  product: { plan, displayPrice },
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t, formatter } = useI18n();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={clsx(
        "min-h-[58px] flex-row items-center gap-3 rounded-card bg-surface active:opacity-70",
        isSelected ? "border-2 border-text px-[15px] py-[7px]" : "border border-border px-4 py-2",
      )}
    >
      <Icon
        icon={isSelected ? CircleCheckIcon : CircleIcon}
        size={22}
        tone={isSelected ? "text" : "outline"}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="heading">{t(`paywall.plans.${plan}`)}</AppText>
          {savingPercent !== null && (
            <Badge
              tone="success"
              label={t("paywall.saving", { percent: formatter.formatPercent(savingPercent) })}
            />
          )}
        </View>
        <AppText weight="semibold">
          {displayPrice}{" "}
          <AppText variant="secondary" tone="muted">
            {t(`paywall.periods.${plan}`)}
          </AppText>
        </AppText>
      </View>
    </Pressable>
  );
}
