import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { useColorTokens } from "../../theme/ThemeScope";
import { AppText } from "../common/AppText";
import { Logo } from "../common/Logo";
import { useI18n } from "../common/useI18n";
import { StatusPage } from "./StatusPage";

export function LoadingStatus(): ReactElement {
  const { t } = useI18n();
  const { muted } = useColorTokens();
  // The equal spacers keep the logo at the center, where the splash screen shows it.
  return (
    <StatusPage>
      <View className="flex-1" />
      <View className="items-center">
        <Logo size={96} />
      </View>
      <View className="flex-1">
        <View className="absolute inset-x-0 top-8 items-center gap-3">
          <ActivityIndicator aria-label={t("appStatus.loading")} color={muted} />
          <AppText tone="muted">{t("appStatus.loading")}</AppText>
        </View>
      </View>
    </StatusPage>
  );
}
