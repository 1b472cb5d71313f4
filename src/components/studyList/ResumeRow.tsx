import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { UnfinishedSession } from "../../domain/study/findUnfinishedSession";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";
import { OpenSessionButton } from "../operations/OpenSessionButton";

export function ResumeRow({ operation, session }: UnfinishedSession): ReactElement {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center gap-3 border-t border-border py-2 pl-3.5 pr-3">
      <Icon icon={CirclePauseIcon} tone="warning" />
      <View className="flex-1">
        <AppText variant="secondary" weight="semibold" numberOfLines={1}>
          {operation.name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t("studyList.unfinishedSession")}
        </AppText>
      </View>
      <OpenSessionButton
        studyId={operation.studyId}
        session={session}
        sessionLabel={operation.name}
      />
    </View>
  );
}
