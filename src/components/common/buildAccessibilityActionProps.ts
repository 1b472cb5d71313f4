import type { AccessibilityProps } from "react-native";

import type { SheetAction } from "./modal/modalRequests";

/** Offers the actions of a long-press menu to screen readers. The labels must be distinct. */
export function buildAccessibilityActionProps(
  actions: readonly SheetAction[],
): Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
