import type { ComponentProps, ReactElement } from "react";
import type { ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** The padding and spacing of a screen's content, also for a list's `contentContainerStyle`. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: 16,
  paddingTop: 4,
  paddingBottom: 24,
};

/** Clears the screen's footer, which rises with the keyboard, and a field's error message. */
const KEYBOARD_CLEARANCE = 124;

/** Scrolls a screen's content and keeps the focused field above the keyboard. */
export function ScreenScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      {...props}
    />
  );
}
