import { useNavigation } from "@react-navigation/native";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import XIcon from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { useI18n } from "./useI18n";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The control that leaves the screen. */
  exit?: "back" | "close";
  /** Controls on the trailing side. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exit = "back",
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();

  // The second press of a double tap would otherwise leave the screen below as well.
  function leaveScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2 py-1">
      <IconButton
        icon={exit === "back" ? ChevronLeftIcon : XIcon}
        label={t(`common.${exit}`)}
        onPress={leaveScreen}
      />
      <View className="flex-1">
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
