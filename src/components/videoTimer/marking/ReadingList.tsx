import { memo, type ReactElement, useEffect, useMemo, useRef } from "react";
import { FlatList, useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import type { Reading } from "../../../domain/study/studySchemas";
import type { ElementSequence } from "../../../domain/timing/elementSequence";
import { findReadingAt } from "../../../domain/video/timelineGeometry";
import { Card } from "../../common/Card";
import type { PlaybackController } from "../playback/PlaybackController";
import { getReadingRowHeight, ReadingRow } from "./ReadingRow";

/** Keeps a scrub through many readings from rendering each row that it passes. */
const SCROLL_DELAY_MS = 120;

interface ReadingListProps {
  playback: PlaybackController;
  readings: readonly Reading[];
  sequence: ElementSequence;
  onSelect: (reading: Reading) => void;
}

/** Newest first. It scrolls to the reading under the playhead, or else to the last reading. */
export const ReadingList = memo(function ReadingList({
  playback,
  readings,
  sequence,
  onSelect,
}: ReadingListProps): ReactElement {
  const listRef = useRef<FlatList<Reading>>(null);
  const rowHeight = getReadingRowHeight(useWindowDimensions().fontScale);
  const newestFirstReadings = useMemo(() => [...readings].reverse(), [readings]);
  const playheadReading = useStore(playback.store, ({ positionMs }) =>
    findReadingAt(readings, positionMs),
  );

  useEffect(() => {
    const offset = playheadReading ? newestFirstReadings.indexOf(playheadReading) * rowHeight : 0;
    const timeoutId = setTimeout(
      () => listRef.current?.scrollToOffset({ offset, animated: false }),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [playheadReading, newestFirstReadings, rowHeight]);

  return (
    <Card className="flex-1 overflow-hidden">
      <FlatList
        ref={listRef}
        data={newestFirstReadings}
        renderItem={({ item }) => (
          <ReadingRow
            reading={item}
            sequence={sequence}
            height={rowHeight}
            isAtPlayhead={item === playheadReading}
            onSelect={onSelect}
          />
        )}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialNumToRender={6}
        windowSize={5}
      />
    </Card>
  );
});
