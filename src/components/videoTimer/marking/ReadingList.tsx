import { memo, type ReactElement, useEffect, useMemo, useRef } from "react";
import { FlatList } from "react-native";

import type { Reading } from "../../../domain/study/studySchemas";
import type { ElementSequence } from "../../../domain/timing/elementSequence";
import { Card } from "../../common/Card";
import { Divider } from "../../common/Divider";
import { ReadingRow } from "./ReadingRow";

interface ReadingListProps {
  readings: readonly Reading[];
  sequence: ElementSequence;
  onSelect: (reading: Reading) => void;
}

/** Newest first, so that a list one row high shows the last reading. */
export const ReadingList = memo(function ReadingList({
  readings,
  sequence,
  onSelect,
}: ReadingListProps): ReactElement {
  const listRef = useRef<FlatList<Reading>>(null);
  const newestFirstReadings = useMemo(() => [...readings].reverse(), [readings]);
  const lastReadingId = readings.at(-1)?.id;

  useEffect(() => {
    if (lastReadingId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastReadingId]);

  return (
    <Card className="flex-1 overflow-hidden">
      <FlatList
        ref={listRef}
        data={newestFirstReadings}
        renderItem={({ item }) => (
          <ReadingRow reading={item} sequence={sequence} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={Divider}
        initialNumToRender={6}
        windowSize={5}
      />
    </Card>
  );
});
