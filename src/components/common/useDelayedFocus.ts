import { useEffect, useRef } from "react";

/** Android shows no keyboard for a field that takes focus while a sheet's window opens or closes. */
const FOCUS_DELAY_MS = 150;

/** Replaces `autoFocus` for a field that mounts as a sheet opens or closes. */
export function useDelayedFocus(focusField: () => void, isEnabled = true): void {
  const focusFieldRef = useRef(focusField);

  useEffect(() => {
    if (!isEnabled) return;
    const timeoutId = setTimeout(() => focusFieldRef.current(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isEnabled]);
}
