import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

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

interface StudyCardProps {
  studyTree: StudyTree;
  commands: StudyCommands;
}

export const StudyCard = memo(function StudyCard({
  studyTree,
  commands,
}: StudyCardProps): ReactElement {
  const { t, formatter } = useI18n();
  const { study } = studyTree;
  const { minutesPerUnit, isIncomplete } = calculateStudyResult(studyTree);
  const unfinishedSession = findUnfinishedSession(studyTree);
  const details = [study.product, study.station].filter(Boolean).join(" · ");
  const date = formatter.formatDate(study.updatedAt);
  const minutes = formatter.formatMinutesPerUnit(minutesPerUnit);
  const unitLabel = formatter.formatMinutesPerUnitLabel(study.unit);
  const spokenParts = [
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
        aria-label={spokenParts.filter(Boolean).join(", ")}
        onPress={() => commands.openResults(study.id)}
        onLongPress={() => commands.showMenu(studyTree)}
        {...buildAccessibilityActionProps(commands.listMenuActions(studyTree))}
        className="flex-row items-center gap-3 p-3 active:bg-inset"
      >
        <StudyPhoto photoUri={study.photoUri} size={PHOTO_SIZE} />
        <View className="flex-1 gap-0.5">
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
        <View className="max-w-[34%] items-end">
          <AppText
            variant="subtitle"
            weight="bold"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {minutes}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2} className="text-right">
            {unitLabel}
          </AppText>
          {isIncomplete && (
            <Badge label={t("common.incomplete")} tone="warning" className="mt-1 max-w-full" />
          )}
        </View>
      </Pressable>
      {unfinishedSession && <ResumeRow {...unfinishedSession} />}
    </Card>
  );
});
