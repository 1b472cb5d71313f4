import ExternalLinkIcon from "lucide-react-native/icons/external-link";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import WalletCardsIcon from "lucide-react-native/icons/wallet-cards";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { useColorTokens } from "../../theme/ThemeScope";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Divider } from "../common/Divider";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import { BillingNoticeBanner } from "../paywall/BillingNoticeBanner";
import { useBillingRequest } from "../paywall/useBillingRequest";
import { useTimingAccess } from "../paywall/useTimingAccess";
import { SettingsSection } from "./SettingsSection";
import { SubscriptionStatusRow } from "./SubscriptionStatusRow";

export function BillingSettings(): ReactElement {
  const { t } = useI18n();
  const { billing } = useServices();
  const { showToast } = useToast();
  const colors = useColorTokens();
  const access = useTimingAccess();
  const request = useBillingRequest();

  function openSubscriptionManagement(): void {
    billing
      .openSubscriptionManagement()
      .catch(() => showToast({ message: t("paywall.notices.unreachable") }));
  }

  return (
    <SettingsSection title={t("settings.subscription")}>
      <SubscriptionStatusRow access={access} />
      <Divider />
      {/* Also shown when locked: a declined payment is fixed on the store's page. */}
      {access.kind !== "trial" && (
        <>
          <ListRow
            icon={WalletCardsIcon}
            label={t("settings.manageSubscription")}
            trailing={<Icon icon={ExternalLinkIcon} size={18} tone="muted" />}
            onPress={openSubscriptionManagement}
          />
          <Divider />
        </>
      )}
      {/* Above the row, where it cannot be scrolled out of view when it appears. */}
      {request.notice && (
        <View className="px-2 pt-2">
          <BillingNoticeBanner notice={request.notice} />
        </View>
      )}
      {request.activity ? (
        <View className="min-h-[52px] flex-row items-center gap-3 pl-4 pr-1">
          <ActivityIndicator color={colors.muted} />
          <AppText weight="medium" tone="muted" className="flex-1">
            {t("paywall.activities.restoring")}
          </AppText>
          <Button
            variant="plain"
            size="compact"
            label={t("common.cancel")}
            onPress={request.cancelRequest}
          />
        </View>
      ) : (
        <ListRow
          icon={RotateCcwIcon}
          label={t("paywall.restore")}
          onPress={request.restorePurchases}
        />
      )}
    </SettingsSection>
  );
}
