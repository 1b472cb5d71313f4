import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactElement, useCallback } from "react";

import { Chip } from "../common/Chip";
import { ElementChips } from "../common/ElementChips";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";
import { useAddElementSheet } from "./useAddElementSheet";
import type { TimerSession } from "./useTimerSession";

interface TimerElementChipsProps {
  timer: TimerSession;
  /** Shows numbers without names. */
  isCompact?: boolean;
  contentClassName?: string;
  /** Called when the "+" chip opens its sheet. */
  onAddElement?: () => void;
}

export function TimerElementChips({
  timer,
  onAddElement,
  ...chipsProps
}: TimerElementChipsProps): ReactElement {
  const { t } = useI18n();
  const showAddElementSheet = useAddElementSheet(timer);
  const { dispatch } = timer;
  const { elements } = timer.sequence;
  const selectElement = useCallback(
    (elementId: string) => dispatch({ type: "selectElement", elementId }),
    [dispatch],
  );
  return (
    <ElementChips
      elements={elements}
      selectedElementId={timer.cursor?.elementId}
      onSelect={selectElement}
      trailing={
        <Chip
          label={t("timer.addElement.title")}
          leading={<Icon icon={PlusIcon} />}
          isLabelHidden={elements.length > 0}
          onPress={() => {
            onAddElement?.();
            showAddElementSheet();
          }}
        />
      }
      {...chipsProps}
    />
  );
}
