import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

/** The longest interval between the two touch-downs of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Blocks touches on its parent briefly after mount, so that the second tap of a double tap cannot
 * activate a control that replaced the tapped one. Render it last, with a `key` that changes
 * when the controls do.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isBlocking) return null;
  return <View aria-hidden className="absolute inset-0" onStartShouldSetResponder={() => true} />;
}
