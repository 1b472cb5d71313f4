import ChartScatterIcon from "lucide-react-native/icons/chart-scatter";
import ListOrderedIcon from "lucide-react-native/icons/list-ordered";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Button } from "../common/Button";
import { useI18n } from "../common/useI18n";
import type { ResultsNavigation } from "./useResultsNavigation";

/** The window width, at the default text size, from which icons fit beside the French labels. */
const MIN_WIDTH_WITH_ICONS = 390;

export function ResultsFooter({ navigation }: { navigation: ResultsNavigation }): ReactElement {
  const { t } = useI18n();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const buttons = [
    {
      name: "operations",
      icon: ListOrderedIcon,
      variant: "secondary",
      onPress: () => navigation.openOperations(),
    },
    { name: "chart", icon: ChartScatterIcon, variant: "secondary", onPress: navigation.openChart },
    { name: "export", icon: ShareIcon, variant: "primary", onPress: navigation.openExport },
  ] as const;
  return (
    <View className="flex-1 flex-row flex-wrap gap-2">
      {buttons.map(({ name, icon, variant, onPress }) => (
        <Button
          key={name}
          label={t(`results.actions.${name}`)}
          icon={hasIcons ? icon : undefined}
          variant={variant}
          onPress={onPress}
          className="grow"
          style={{ paddingLeft: 4, paddingRight: 4 }}
        />
      ))}
    </View>
  );
}
