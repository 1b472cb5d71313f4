import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { calculateStudyResult } from "../../domain/standardTime/calculateStudyResult";
import { findUnfinishedSession } from "../../domain/study/findUnfinishedSession";
import type { StudyTree } from "../../domain/study/studyTree";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { buildAccessibilityActionProps } from "../common/buildAccessibilityActionProps";
import { Card } from "../common/Card";
import { useI18n } from "../common/useI18n";
import { ResumeRow } from "./ResumeRow";
import { StudyPhoto } from "./StudyPhoto";
import type { StudyCommands } from "./useStudyCommands";

const PHOTO_SIZE = 64;
/** Past these limits the standard time moves below the title, which then has the card's width. */
const MIN_TWO_COLUMN_WIDTH = 340;
const MAX_TWO_COLUMN_TITLE_LENGTH = 32;

interface StudyCardProps {
  studyTree: StudyTree;
  commands: StudyCommands;
}

export const StudyCard = memo(function StudyCard({
  studyTree,
  commands,
}: StudyCardProps): ReactElement {
  const { t, formatter } = useI18n();
  const { width, fontScale } = useWindowDimensions();
  const { study } = studyTree;
  const { minutesPerUnit, isIncomplete } = calculateStudyResult(studyTree);
  const unfinishedSession = findUnfinishedSession(studyTree);
  const details = [study.product, study.station].filter(Boolean).join(" · ");
  const date = formatter.formatDate(study.updatedAt);
  const minutes = formatter.formatMinutesPerUnit(minutesPerUnit);
  const unitLabel = formatter.formatMinutesPerUnitLabel(study.unit);
  const isStacked =
    width / fontScale < MIN_TWO_COLUMN_WIDTH || study.title.length > MAX_TWO_COLUMN_TITLE_LENGTH;
  const accessibilityLabelParts = [
    study.title,
    details,
    date,
    minutesPerUnit !== null && `${minutes} ${unitLabel}`,
    isIncomplete && t("common.incomplete"),
  ];

  return (
    <Card className="mb-3">
      <Pressable
        role="button"
        aria-label={accessibilityLabelParts.filter(Boolean).join(", ")}
        onPress={() => commands.openResults(study.id)}
        onLongPress={() => commands.showMenu(studyTree)}
        {...buildAccessibilityActionProps(commands.listMenuActions(studyTree))}
        className={clsx("flex-row gap-3 p-3 active:bg-inset", !isStacked && "items-center")}
      >
        <StudyPhoto photoUri={study.photoUri} size={PHOTO_SIZE} />
        <View className={clsx("flex-1", isStacked ? "gap-1" : "flex-row items-center gap-3")}>
          <View className={clsx("gap-0.5", !isStacked && "flex-1")}>
            <AppText weight="semibold" numberOfLines={3}>
              {study.title}
            </AppText>
            {details ? (
              <AppText variant="secondary" tone="muted" numberOfLines={1}>
                {details}
              </AppText>
            ) : null}
            <AppText variant="caption" tone="muted">
              {date}
            </AppText>
          </View>
          <View className={isStacked ? "flex-row flex-wrap items-baseline gap-x-1.5" : "items-end"}>
            <AppText variant="subtitle" weight="bold" isTabular>
              {minutes}
            </AppText>
            <AppText
              variant="caption"
              tone="muted"
              className={isStacked ? "shrink" : "max-w-28 text-right"}
            >
              {unitLabel}
            </AppText>
            {isIncomplete && (
              <Badge label={t("common.incomplete")} tone="warning" className="mt-1" />
            )}
          </View>
        </View>
      </Pressable>
      {unfinishedSession && <ResumeRow {...unfinishedSession} />}
    </Card>
  );
});
