import TrashIcon from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Session } from "../../domain/study/studySchemas";
import { useAppActions } from "../../store/appStoreContext";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { useModals } from "../common/modal/useModals";
import { useI18n } from "../common/useI18n";
import { OpenSessionButton } from "./OpenSessionButton";

interface SessionRowProps {
  studyId: string;
  session: Session;
  readingCount: number;
}

export function SessionRow({ studyId, session, readingCount }: SessionRowProps): ReactElement {
  const { t, formatter } = useI18n();
  const { showDialog } = useModals();
  const { deleteSession } = useAppActions();
  const date = formatter.formatDateTime(session.startedAt);
  const mode = t(`readings.modes.${session.mode}`);
  const deleteLabel = t("operations.sessions.delete");

  function confirmDeletion(): void {
    showDialog({
      title: t("operations.sessions.deletionTitle", { date }),
      message: t("operations.sessions.deletionMessage", { count: readingCount }),
      actions: [
        {
          label: deleteLabel,
          variant: "destructive",
          onPress: () => deleteSession(studyId, session.id),
        },
      ],
    });
  }

  return (
    <View className="flex-row items-center border-t border-border py-2 pl-4 pr-1">
      <View accessible className="flex-1 pr-2">
        <AppText variant="secondary" weight="medium">
          {date}
        </AppText>
        <AppText variant="caption" tone="muted">
          {`${mode} · ${t("common.readingCount", { count: readingCount })}`}
        </AppText>
        {session.videoLabel ? (
          <AppText variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {session.videoLabel}
          </AppText>
        ) : null}
      </View>
      <OpenSessionButton studyId={studyId} session={session} sessionLabel={date} />
      <IconButton
        icon={TrashIcon}
        tone="muted"
        label={`${deleteLabel}, ${date}`}
        onPress={confirmDeletion}
      />
    </View>
  );
}
