import FilmIcon from "lucide-react-native/icons/film";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Session } from "../../../domain/study/studySchemas";
import type { OperationTree } from "../../../domain/study/studyTree";
import { listSessionReadings } from "../../../domain/study/studyTreeQueries";
import type { VideoMatch } from "../../../domain/video/videoMatch";
import { AppText } from "../../common/AppText";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { useI18n } from "../../common/useI18n";
import { describeVideo } from "./describeVideo";

interface SessionChoicePromptProps {
  match: VideoMatch;
  session: Session;
  operationTree: OperationTree;
  /** Without `session`, a new session starts. */
  onChooseSession: (session?: Session) => void;
}

export function SessionChoicePrompt({
  match,
  session,
  operationTree,
  onChooseSession,
}: SessionChoicePromptProps): ReactElement {
  const { t, formatter } = useI18n();
  const readingCount = listSessionReadings(operationTree, session.id).length;
  const canContinue = match !== "different";

  return (
    <>
      <View className="grow gap-2 py-2">
        <AppText role="heading" variant="subtitle">
          {t(`videoTimer.match.${match}.title`)}
        </AppText>
        <AppText tone="muted">{t(`videoTimer.match.${match}.message`)}</AppText>
        <Card className="mt-1 flex-row items-center gap-3 px-4 py-3">
          <Icon icon={FilmIcon} tone="muted" />
          <View className="flex-1">
            <AppText weight="medium">{describeVideo(session)}</AppText>
            <AppText variant="caption" tone="muted">
              {formatter.formatDateTime(session.startedAt)} ·{" "}
              {t("common.readingCount", { count: readingCount })}
            </AppText>
          </View>
        </Card>
      </View>
      {canContinue && (
        <Button
          label={t("videoTimer.match.continueSession")}
          variant="accent"
          onPress={() => onChooseSession(session)}
        />
      )}
      <Button
        label={t("videoTimer.match.startSession")}
        variant={canContinue ? "secondary" : "accent"}
        onPress={() => onChooseSession()}
      />
    </>
  );
}
