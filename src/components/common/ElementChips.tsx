import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { WorkElement } from "../../domain/study/studySchemas";
import { Chip } from "./Chip";
import { ElementBadge } from "./ElementBadge";

/** Keeps the end of the previous chip visible. */
const SCROLL_MARGIN = 56;

interface ElementChipsProps {
  elements: readonly Pick<WorkElement, "id" | "name">[];
  selectedElementId: string | null | undefined;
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
  const offsetsByElementId = useRef(new Map<string, number>()).current;
  const isReducedMotion = useReducedMotion();

  const scrollToSelection = useCallback(() => {
    const offset = offsetsByElementId.get(selectedElementId ?? "") ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, offset - SCROLL_MARGIN),
      animated: !isReducedMotion,
    });
  }, [offsetsByElementId, selectedElementId, isReducedMotion]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName={`gap-2 ${contentClassName}`}
    >
      {elements.map(({ id, name }, elementIndex) => (
        <Chip
          key={id}
          label={name}
          leading={<ElementBadge elementIndex={elementIndex} />}
          isLabelHidden={isCompact}
          isSelected={id === selectedElementId}
          onPress={() => onSelect(id)}
          onLayout={(event) => {
            offsetsByElementId.set(id, event.nativeEvent.layout.x);
            if (id === selectedElementId) scrollToSelection();
          }}
        />
      ))}
      {trailing}
    </ScrollView>
  );
}
