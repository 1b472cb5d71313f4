import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, Pressable, type PressableProps } from "react-native";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** React Native calls `onPressIn` at once. react-native-web waits 50 ms unless given this prop. */
const IMMEDIATE_PRESS_PROPS = { delayPressIn: 0 };

/** `touchTimestampMs` is undefined when a screen reader or a keyboard activates the button. */
export type TouchDownHandler = (touchTimestampMs: number | undefined) => void;

interface TouchDownPressableProps
  extends Omit<PressableProps, "onPress" | "onPressIn" | "onPressMove"> {
  onTouchDown: TouchDownHandler;
}

/** A button that acts once per touch, at touch-down. */
export function TouchDownPressable({
  onTouchDown,
  ...pressableProps
}: TouchDownPressableProps): ReactElement {
  const lastMoveRef = useRef<GestureResponderEvent["nativeEvent"] | null>(null);
  return (
    <Pressable
      role="button"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => {
        if (!pressableProps.disabled) onTouchDown(undefined);
      }}
      onPressMove={({ nativeEvent }) => {
        lastMoveRef.current = nativeEvent;
      }}
      onPressIn={({ nativeEvent }) => {
        // A touch that leaves and re-enters fires onPressIn again, with the event of its move.
        if (nativeEvent !== lastMoveRef.current) onTouchDown(nativeEvent.timestamp);
      }}
      {...IMMEDIATE_PRESS_PROPS}
      {...pressableProps}
    />
  );
}
