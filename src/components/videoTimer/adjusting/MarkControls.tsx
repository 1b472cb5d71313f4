import type { ReactElement } from "react";

import type { Reading } from "../../../domain/study/studySchemas";
import { getElementName } from "../../../domain/timing/elementSequence";
import type { Mark } from "../../../domain/timing/moveMark";
import type { MarkReference } from "../../../domain/timing/timingTypes";
import { getVideoSpan } from "../../../domain/timing/videoSpan";
import { AppText } from "../../common/AppText";
import { SegmentedControl } from "../../common/SegmentedControl";
import { useI18n } from "../../common/useI18n";
import { FrameControls } from "./FrameControls";
import type { AdjustmentContext } from "./useReadingEdits";

const EDGES = ["start", "end"] as const;

interface MarkControlsProps extends AdjustmentContext {
  /** The selected reading, at its provisional position during a drag. */
  reading: Reading;
  mark: Mark & MarkReference;
  isCompact: boolean;
}

export function MarkControls({ reading, mark, ...context }: MarkControlsProps): ReactElement {
  const { t, formatter } = useI18n();
  const { timer, selection } = context;
  const span = getVideoSpan(reading);
  const runningElementId = mark.startsRunningInterval ? timer.cursor?.elementId : undefined;
  const neighborElementId =
    mark.edge === "start"
      ? mark.endingReading?.elementId
      : (mark.startingReading?.elementId ?? runningElementId);

  return (
    <>
      <SegmentedControl
        label={t("videoTimer.adjusting.markToMove")}
        options={EDGES.map((edge) => ({
          value: edge,
          label: t(`videoTimer.adjusting.${edge}`, {
            position: formatter.formatClock(span[`${edge}Ms`]),
          }),
        }))}
        selectedValue={mark.edge}
        onSelect={(edge) => selection.selectTarget(reading, edge)}
      />
      <FrameControls {...context} />
      <AppText variant="caption" tone="muted" numberOfLines={2}>
        {neighborElementId
          ? t(`videoTimer.adjusting.sharedMark.${mark.edge}`, {
              name: getElementName(timer.sequence, neighborElementId),
            })
          : t("videoTimer.adjusting.dragHint")}
      </AppText>
    </>
  );
}
