import { useNavigation } from "@react-navigation/native";
import BadgeCheckIcon from "lucide-react-native/icons/badge-check";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { TimingAccess } from "../../domain/entitlement/getTimingAccess";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { useI18n } from "../common/useI18n";

export function SubscriptionStatusRow({ access }: { access: TimingAccess }): ReactElement {
  const { t, formatter } = useI18n();
  const navigation = useNavigation();
  const openPaywall = (): void => navigation.navigate("Paywall", {});

  if (access.isLocked) {
    return (
      <ListRow
        icon={LockIcon}
        label={t(`settings.status.${access.kind}`)}
        hint={t("settings.status.lockedHint")}
        onPress={openPaywall}
      />
    );
  }
  if (access.kind === "trial") {
    return (
      <ListRow
        icon={HourglassIcon}
        label={t("settings.status.trial")}
        value={t("settings.status.daysLeft", { count: access.remainingDayCount })}
        onPress={openPaywall}
      />
    );
  }
  return (
    <View accessible className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5">
      <Icon icon={BadgeCheckIcon} tone="success" />
      <View className="flex-1">
        <AppText weight="medium">{t(`settings.status.${access.plan}`)}</AppText>
        {access.paidUntil !== undefined && (
          <AppText variant="caption" tone="muted">
            {t("settings.status.paidUntil", { date: formatter.formatDate(access.paidUntil) })}
          </AppText>
        )}
      </View>
      <Badge tone="success" label={t("settings.status.active")} />
    </View>
  );
}
