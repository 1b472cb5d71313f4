import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import type { PlaybackController } from "./PlaybackController";

/** Mirrors the position in milliseconds into a shared value, which moves views without a render. */
export function usePlayheadPosition({ store }: PlaybackController): SharedValue<number> {
  const playheadMs = useSharedValue(store.getState().positionMs);

  useEffect(() => {
    playheadMs.set(store.getState().positionMs);
    return store.subscribe(({ positionMs }) => playheadMs.set(positionMs));
  }, [store, playheadMs]);

  return playheadMs;
}
