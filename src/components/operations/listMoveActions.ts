import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import ArrowDownToLineIcon from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpIcon from "lucide-react-native/icons/arrow-up";
import ArrowUpToLineIcon from "lucide-react-native/icons/arrow-up-to-line";
import { AccessibilityInfo } from "react-native";

import type { Translate } from "../../i18n/createTranslator";
import type { SheetAction } from "../common/modal/modalRequests";

export interface ListPosition {
  index: number;
  itemCount: number;
}

/** Lists the moves that are possible from `index`, each to a different target. */
export function listMoveActions(
  { index, itemCount }: ListPosition,
  moveItem: (targetIndex: number) => void,
  t: Translate,
): SheetAction[] {
  const lastIndex = itemCount - 1;
  const moves = [
    { key: "top", icon: ArrowUpToLineIcon, targetIndex: 0, isAvailable: index > 1 },
    { key: "up", icon: ArrowUpIcon, targetIndex: index - 1, isAvailable: index > 0 },
    { key: "down", icon: ArrowDownIcon, targetIndex: index + 1, isAvailable: index < lastIndex },
    {
      key: "bottom",
      icon: ArrowDownToLineIcon,
      targetIndex: lastIndex,
      isAvailable: index < lastIndex - 1,
    },
  ] as const;

  return moves
    .filter(({ isAvailable }) => isAvailable)
    .map(({ key, icon, targetIndex }) => ({
      label: t(`operations.move.${key}`),
      icon,
      onPress() {
        moveItem(targetIndex);
        AccessibilityInfo.announceForAccessibility(
          t("operations.move.announcement", { number: targetIndex + 1, total: itemCount }),
        );
      },
    }));
}
