import { useEffect, useEffectEvent, useState } from "react";
import type { PressableProps } from "react-native";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

/** Returns the props of a pressable that calls `onRepeat` once per tap, and repeatedly while held. */
export function useRepeatingPress(
  onRepeat: () => void,
): Pick<PressableProps, "onLongPress" | "onPressOut" | "delayLongPress"> & { onPress: () => void } {
  const [isHeld, setIsHeld] = useState(false);
  const handleRepeat = useEffectEvent(onRepeat);

  useEffect(() => {
    if (!isHeld) return;
    handleRepeat();
    const intervalId = setInterval(handleRepeat, REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return {
    onPress: onRepeat,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
    delayLongPress: REPEAT_DELAY_MS,
  };
}
