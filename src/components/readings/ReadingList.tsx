import { type ReactElement, type RefObject, useMemo, useRef, useState } from "react";
import { FlatList, useWindowDimensions, View, type ViewStyle } from "react-native";

import type { SessionReadings } from "../../domain/readings/groupReadingsBySession";
import { MAX_FONT_SCALE } from "../common/AppText";
import { buildReadingListItems, type ReadingListItem } from "./buildReadingListItems";
import { type ReadingHandlers, ReadingRow } from "./ReadingRow";
import { SessionHeading } from "./SessionHeading";

/** The bottom padding lets the last row scroll clear of a toast. */
const CONTENT_STYLE: ViewStyle = { paddingHorizontal: 16, paddingBottom: 72 };

interface ReadingListProps extends ReadingHandlers {
  groups: readonly SessionReadings[];
  outlierReadingIds: ReadonlySet<string>;
  header: ReactElement;
  /** When true, the list scrolls to its end once its content has grown, and resets it. */
  shouldScrollToEndRef: RefObject<boolean>;
}

export function ReadingList({
  groups,
  outlierReadingIds,
  header,
  shouldScrollToEndRef,
  onEdit,
  onToggleFlag,
}: ReadingListProps): ReactElement {
  const listRef = useRef<FlatList<ReadingListItem>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const items = useMemo(() => buildReadingListItems(groups, fontScale), [groups, fontScale]);

  function renderItem({ item }: { item: ReadingListItem }): ReactElement {
    if (item.kind === "session")
      return <SessionHeading session={item.session} height={item.height} />;
    return (
      <ReadingRow
        {...item.numberedReading}
        isOutlier={outlierReadingIds.has(item.key)}
        isFirst={item.isFirst}
        isLast={item.isLast}
        height={item.height}
        onEdit={onEdit}
        onToggleFlag={onToggleFlag}
      />
    );
  }

  function handleContentSizeChange(): void {
    if (!shouldScrollToEndRef.current) return;
    shouldScrollToEndRef.current = false;
    listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <FlatList
      ref={listRef}
      role="list"
      data={items}
      renderItem={renderItem}
      getItemLayout={(_items, index) => ({
        index,
        length: items[index]?.height ?? 0,
        offset: headerHeight + (items[index]?.offset ?? 0),
      })}
      initialNumToRender={16}
      windowSize={7}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      contentContainerStyle={CONTENT_STYLE}
      onContentSizeChange={handleContentSizeChange}
    />
  );
}
