import type { ReactElement } from "react";

import { Screen } from "../common/Screen";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { TabHeader } from "../common/TabHeader";
import { useI18n } from "../common/useI18n";
import { AboutSection } from "./AboutSection";
import { DisplaySection } from "./DisplaySection";
import { SubscriptionSection } from "./SubscriptionSection";

export function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen hasTabBar header={<TabHeader title={t("common.tabs.settings")} />}>
      <ScreenScrollView>
        <DisplaySection />
        <SubscriptionSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
