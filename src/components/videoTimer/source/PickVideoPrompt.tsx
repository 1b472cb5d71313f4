import FilmIcon from "lucide-react-native/icons/film";
import LockIcon from "lucide-react-native/icons/lock";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import VideoIcon from "lucide-react-native/icons/video";
import VideoOffIcon from "lucide-react-native/icons/video-off";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import type { TimerParams } from "../../../navigation/routeParams";
import { useAppState } from "../../../store/appStoreContext";
import { AppText } from "../../common/AppText";
import { Button } from "../../common/Button";
import { EmptyState } from "../../common/EmptyState";
import { Icon } from "../../common/Icon";
import { useI18n } from "../../common/useI18n";
import { useServices } from "../../common/useServices";
import { selectOperationTree } from "../../timer/selectOperationTree";
import { TimerHeader } from "../../timer/TimerHeader";
import { describeVideo } from "./describeVideo";
import type { VideoSourceError } from "./useVideoSource";

interface PickVideoPromptProps {
  params: TimerParams;
  sourceError: VideoSourceError | null;
  onPickVideo: () => void;
}

function SourceErrorState({
  sourceError,
  onPickVideo,
}: {
  sourceError: VideoSourceError;
  onPickVideo: () => void;
}): ReactElement {
  const { t } = useI18n();
  const { system } = useServices();
  const needsAccess = sourceError === "permissionDenied" || sourceError === "outsideGrant";

  return (
    <EmptyState
      icon={needsAccess ? LockIcon : VideoOffIcon}
      tone={needsAccess ? "warning" : "danger"}
      title={t(
        needsAccess ? "videoTimer.problems.accessTitle" : "videoTimer.problems.playbackTitle",
      )}
      message={t(`videoTimer.problems.${sourceError}`)}
    >
      {needsAccess && (
        <Button label={t("common.openSettings")} onPress={() => system.openAppSettings()} />
      )}
      <Button
        label={t("videoTimer.pick.button")}
        icon={FilmIcon}
        variant={needsAccess ? "secondary" : "accent"}
        onPress={onPickVideo}
      />
    </EmptyState>
  );
}

/** The screen without a playable video. */
export function PickVideoPrompt({
  params,
  sourceError,
  onPickVideo,
}: PickVideoPromptProps): ReactElement {
  const { t } = useI18n();
  const operationTree = useAppState((state) => selectOperationTree(state, params));
  const session = operationTree?.sessions.find(({ id }) => id === params.sessionId);

  return (
    <>
      <TimerHeader title={operationTree?.operation.name ?? ""} subtitle={t("videoTimer.title")} />
      <ScrollView contentContainerClassName="grow px-4 pb-4" alwaysBounceVertical={false}>
        {sourceError ? (
          <SourceErrorState sourceError={sourceError} onPickVideo={onPickVideo} />
        ) : (
          <EmptyState
            icon={VideoIcon}
            title={t(session ? "videoTimer.pick.reopenTitle" : "videoTimer.pick.title")}
            message={
              session
                ? t("videoTimer.pick.reopenMessage", { video: describeVideo(session) })
                : t("videoTimer.pick.message")
            }
          >
            <Button
              label={t("videoTimer.pick.button")}
              icon={FilmIcon}
              variant="accent"
              onPress={onPickVideo}
            />
          </EmptyState>
        )}
        <View className="items-center gap-1.5">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={ShieldCheckIcon} size={16} tone="muted" />
            <AppText variant="secondary" tone="muted" className="shrink">
              {t("videoTimer.pick.privacy")}
            </AppText>
          </View>
          <AppText variant="secondary" tone="muted" className="text-center">
            {t("videoTimer.pick.realSpeed")}
          </AppText>
        </View>
      </ScrollView>
    </>
  );
}
