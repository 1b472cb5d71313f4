import { screen } from "@testing-library/react-native";

/** Returns the accessibility label of each mounted row of the Readings screen. */
export function listReadingRowLabels(): string[] {
  return screen
    .queryAllByRole("button", { name: /^Reading \d+,/ })
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}
