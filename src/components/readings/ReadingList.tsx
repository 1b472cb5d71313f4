import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import type { ViewStyle } from "react-native";

import type {
  NumberedReading,
  SessionReadings,
} from "../../domain/readings/groupReadingsBySession";
import type { Session } from "../../domain/study/studySchemas";
import { type ReadingHandlers, ReadingRow } from "./ReadingRow";
import { SessionHeading } from "./SessionHeading";

/** The bottom padding lets the last row scroll clear of a toast. */
const CONTENT_STYLE: ViewStyle = { paddingHorizontal: 16, paddingBottom: 80 };

type ListItem =
  | { kind: "session"; id: string; session: Session }
  | {
      kind: "reading";
      id: string;
      numberedReading: NumberedReading;
      isFirst: boolean;
      isLast: boolean;
    };

function buildListItems({ session, numberedReadings }: SessionReadings): ListItem[] {
  const rowItems = numberedReadings.map(
    (numberedReading, index): ListItem => ({
      kind: "reading",
      id: numberedReading.reading.id,
      numberedReading,
      isFirst: index === 0,
      isLast: index === numberedReadings.length - 1,
    }),
  );
  return [{ kind: "session", id: session.id, session }, ...rowItems];
}

interface ReadingListProps extends ReadingHandlers {
  groups: readonly SessionReadings[];
  outlierReadingIds: ReadonlySet<string>;
  header: ReactElement;
  /** The list scrolls to this reading once, when the id changes. */
  addedReadingId: string | undefined;
}

export function ReadingList({
  groups,
  outlierReadingIds,
  header,
  addedReadingId,
  onEdit,
  onToggleFlag,
}: ReadingListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const revealedReadingIdRef = useRef(addedReadingId);
  const items = useMemo(() => groups.flatMap(buildListItems), [groups]);

  useEffect(() => {
    if (revealedReadingIdRef.current === addedReadingId) return;
    const index = items.findIndex(({ id }) => id === addedReadingId);
    if (index < 0) return;
    revealedReadingIdRef.current = addedReadingId;
    // `scrollToIndex` ignores the bottom padding, and would leave the last row under the toast.
    if (index === items.length - 1) listRef.current?.scrollToEnd({ animated: false });
    else listRef.current?.scrollToIndex({ index });
  }, [items, addedReadingId]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === "session") return <SessionHeading session={item.session} />;
    return (
      <ReadingRow
        {...item.numberedReading}
        isOutlier={outlierReadingIds.has(item.id)}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onEdit={onEdit}
        onToggleFlag={onToggleFlag}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
