import type { ReactElement } from "react";

import { Screen } from "../common/Screen";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { TabHeader } from "../common/TabHeader";
import { useI18n } from "../common/useI18n";
import { AboutSection } from "./AboutSection";
import { BillingSettings } from "./BillingSettings";
import { DisplaySection } from "./DisplaySection";

export function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen hasTabBar header={<TabHeader title={t("common.tabs.settings")} />}>
      <ScreenScrollView>
        <DisplaySection />
        <BillingSettings />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
