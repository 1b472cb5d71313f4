import { fireEventAsync, screen } from "@testing-library/react-native";

/** Performs a custom action of the button named `buttonName`, as a screen reader does. */
export async function performAccessibilityAction(
  buttonName: string | RegExp,
  actionLabel: string,
): Promise<void> {
  const button = screen.getByRole("button", { name: buttonName });
  const actions: { name: string; label: string }[] = button.props.accessibilityActions;
  const action = actions.find(({ label }) => label === actionLabel);
  if (!action) throw new Error(`Button ${buttonName} has no action labeled "${actionLabel}"`);
  await fireEventAsync(button, "accessibilityAction", { nativeEvent: { actionName: action.name } });
}

/** Returns the labels of the buttons that match `name`, in display order. */
export function listButtonLabels(name: RegExp): string[] {
  return screen
    .queryAllByRole("button", { name })
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}
