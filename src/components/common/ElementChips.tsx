import { memo, type ReactElement, type ReactNode, useCallback, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { WorkElement } from "../../domain/study/studySchemas";
import { Chip } from "./Chip";
import { ElementBadge } from "./ElementBadge";

/** Keeps the end of the previous chip visible. */
const SCROLL_MARGIN = 56;

type ChipElement = Pick<WorkElement, "id" | "name">;

interface ElementChipProps {
  element: ChipElement;
  elementIndex: number;
  isSelected: boolean;
  isCompact?: boolean;
  onSelect: (elementId: string) => void;
  scrollToOffset: (offset: number) => void;
}

const ElementChip = memo(function ElementChip({
  element,
  elementIndex,
  isSelected,
  isCompact,
  onSelect,
  scrollToOffset,
}: ElementChipProps): ReactElement {
  const offsetRef = useRef(0);

  useEffect(() => {
    if (isSelected) scrollToOffset(offsetRef.current);
  }, [isSelected, scrollToOffset]);

  return (
    <Chip
      label={element.name}
      leading={<ElementBadge elementIndex={elementIndex} />}
      isLabelHidden={isCompact}
      isSelected={isSelected}
      onPress={() => onSelect(element.id)}
      onLayout={(event) => {
        offsetRef.current = event.nativeEvent.layout.x;
        if (isSelected) scrollToOffset(offsetRef.current);
      }}
    />
  );
});

interface ElementChipsProps {
  elements: readonly ChipElement[];
  selectedElementId: string | null | undefined;
  /** With a stable function, a new selection re-renders only two chips. */
  onSelect: (elementId: string) => void;
  /** Shows numbers without names. */
  isCompact?: boolean;
  /** Shown after the last chip. */
  trailing?: ReactNode;
  contentClassName?: string;
}

/** A horizontal row of an operation's elements that keeps the selected one in view. */
export function ElementChips({
  elements,
  selectedElementId,
  onSelect,
  isCompact,
  trailing,
  contentClassName = "px-4",
}: ElementChipsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isReducedMotion = useReducedMotion();
  const scrollToOffset = useCallback(
    (offset: number) =>
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, offset - SCROLL_MARGIN),
        animated: !isReducedMotion,
      }),
    [isReducedMotion],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName={`gap-2 ${contentClassName}`}
    >
      {elements.map((element, elementIndex) => (
        <ElementChip
          key={element.id}
          element={element}
          elementIndex={elementIndex}
          isSelected={element.id === selectedElementId}
          isCompact={isCompact}
          onSelect={onSelect}
          scrollToOffset={scrollToOffset}
        />
      ))}
      {trailing}
    </ScrollView>
  );
}
