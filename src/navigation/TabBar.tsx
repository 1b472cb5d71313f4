import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import ClipboardListIcon from "lucide-react-native/icons/clipboard-list";
import SettingsIcon from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../components/common/AppText";
import { Icon } from "../components/common/Icon";
import { useI18n } from "../components/common/useI18n";

const TABS = [
  { routeName: "StudyList", icon: ClipboardListIcon, labelKey: "common.tabs.studies" },
  { routeName: "Settings", icon: SettingsIcon, labelKey: "common.tabs.settings" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const tone = isSelected ? "text" : "muted";
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="w-40 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
          >
            <Icon icon={icon} size={22} tone={tone} />
            <AppText variant="caption" weight={isSelected ? "semibold" : "medium"} tone={tone}>
              {t(labelKey)}
            </AppText>
            <View className={clsx("h-[3px] w-[18px] rounded-full", isSelected && "bg-accent")} />
          </Pressable>
        );
      })}
    </View>
  );
}
