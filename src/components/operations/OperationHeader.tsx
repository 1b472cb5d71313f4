import { clsx } from "clsx";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { OperationResult } from "../../domain/standardTime/resultTypes";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { buildAccessibilityActionProps } from "../common/buildAccessibilityActionProps";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import type { SheetAction } from "../common/modal/modalRequests";
import { useModals } from "../common/modal/useModals";
import { useI18n } from "../common/useI18n";

interface OperationHeaderProps {
  operationResult: OperationResult;
  unit: string;
  isExpanded: boolean;
  hasUnfinishedSession: boolean;
  menuActions: SheetAction[];
  onToggle: () => void;
}

export function OperationHeader({
  operationResult,
  unit,
  isExpanded,
  hasUnfinishedSession,
  menuActions,
  onToggle,
}: OperationHeaderProps): ReactElement {
  const { t, formatter } = useI18n();
  const { showActionSheet } = useModals();
  const { operation, elementResults, minutesPerUnit, isIncomplete } = operationResult;
  const summaryParts = [t("operations.elements.count", { count: elementResults.length })];
  const badgeLabels = hasUnfinishedSession && !isExpanded ? [t("studyList.unfinishedSession")] : [];
  if (minutesPerUnit !== null) {
    const minutes = formatter.formatMinutesPerUnit(minutesPerUnit);
    summaryParts.push(`${minutes} ${formatter.formatMinutesPerUnitLabel(unit)}`);
    if (isIncomplete) badgeLabels.push(t("common.incomplete"));
  }

  function showMenu(): void {
    showActionSheet({ title: operation.name, actions: menuActions });
  }

  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={[operation.name, ...summaryParts, ...badgeLabels].join(", ")}
        aria-expanded={isExpanded}
        onPress={onToggle}
        onLongPress={showMenu}
        {...buildAccessibilityActionProps(menuActions)}
        className={clsx(
          "min-h-[60px] flex-1 flex-row items-center gap-2 py-2.5 pl-4 active:opacity-50",
          !isExpanded && "pr-4",
        )}
      >
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">{operation.name}</AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="caption" tone="muted" className="shrink">
              {summaryParts.join(" · ")}
            </AppText>
            {badgeLabels.map((label) => (
              <Badge key={label} label={label} tone="warning" />
            ))}
          </View>
        </View>
        {!isExpanded && <Icon icon={ChevronDownIcon} tone="muted" />}
      </Pressable>
      {isExpanded && (
        <IconButton
          icon={EllipsisIcon}
          label={t("operations.menu", { name: operation.name })}
          onPress={showMenu}
          className="mr-1"
        />
      )}
    </View>
  );
}
