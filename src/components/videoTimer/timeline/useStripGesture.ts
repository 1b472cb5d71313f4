import { useRef } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import type { PlaybackController } from "../playback/PlaybackController";

const DRAG_THRESHOLD = 4;

export interface StripHandlers {
  /** Returns the position from which the drag counts. */
  startDrag(): number;
  /** `positionMs` can lie outside the video. */
  updateDrag(positionMs: number): void;
  endDrag(positionMs: number): void;
  selectReadingAt(positionMs: number): void;
}

interface StripGestureOptions {
  playback: PlaybackController;
  handlers: StripHandlers;
  pointsPerMs: number;
  width: number;
}

export function useStripGesture({
  playback,
  handlers,
  pointsPerMs,
  width,
}: StripGestureOptions): ComposedGesture {
  const originMsRef = useRef(0);

  function handleDragUpdate({ translationX }: { translationX: number }): void {
    handlers.updateDrag(originMsRef.current - translationX / pointsPerMs);
  }

  const dragGesture = Gesture.Pan()
    .withTestId("stripDrag")
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onStart(() => {
      playback.setScrubbing(true);
      originMsRef.current = handlers.startDrag();
    })
    .onUpdate(handleDragUpdate)
    .onEnd((event) => {
      handleDragUpdate(event);
      playback.setScrubbing(false);
      handlers.endDrag(playback.readPositionMs());
    });

  const tapGesture = Gesture.Tap()
    .withTestId("stripTap")
    .runOnJS(true)
    .onStart(({ x }) =>
      handlers.selectReadingAt(playback.readPositionMs() + (x - width / 2) / pointsPerMs),
    );

  return Gesture.Race(dragGesture, tapGesture);
}
