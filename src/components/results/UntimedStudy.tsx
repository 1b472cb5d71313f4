import ListOrderedIcon from "lucide-react-native/icons/list-ordered";
import TimerIcon from "lucide-react-native/icons/timer";
import VideoIcon from "lucide-react-native/icons/video";
import type { ReactElement } from "react";

import type { StudyTree } from "../../domain/study/studyTree";
import { DamagedDataBanner } from "../appStatus/DamagedDataBanner";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { useI18n } from "../common/useI18n";
import { useOpenTimer } from "../paywall/useOpenTimer";

interface UntimedStudyProps {
  studyTree: StudyTree;
  onOpenOperations: () => void;
}

/** Leads to the next step: timing the first operation that has elements, or defining one. */
export function UntimedStudy({ studyTree, onOpenOperations }: UntimedStudyProps): ReactElement {
  const { t } = useI18n();
  const openTimer = useOpenTimer();
  const operation = studyTree.operationTrees.find(
    ({ elementTrees }) => elementTrees.length > 0,
  )?.operation;
  const timerParams = operation && { studyId: operation.studyId, operationId: operation.id };
  return (
    <ScreenScrollView>
      <DamagedDataBanner />
      <EmptyState
        icon={TimerIcon}
        title={t("results.empty.title")}
        message={
          operation
            ? t("results.empty.needsReadings", { name: operation.name })
            : t("results.empty.needsElements")
        }
      >
        {timerParams ? (
          <>
            <Button
              variant="accent"
              icon={TimerIcon}
              label={t("results.empty.timeLive")}
              onPress={() => openTimer({ ...timerParams, mode: "live" })}
            />
            <Button
              variant="secondary"
              icon={VideoIcon}
              label={t("results.empty.timeVideo")}
              onPress={() => openTimer({ ...timerParams, mode: "video" })}
            />
          </>
        ) : (
          <Button
            icon={ListOrderedIcon}
            label={t("results.empty.setUp")}
            onPress={onOpenOperations}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
