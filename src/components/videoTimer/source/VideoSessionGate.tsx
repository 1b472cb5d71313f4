import { type ReactElement, useState } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { chooseSession, type SessionChoice } from "../../../domain/video/videoMatch";
import type { TimerParams } from "../../../navigation/routeParams";
import { useAppStore } from "../../../store/appStoreContext";
import { useColorTokens } from "../../../theme/ThemeScope";
import { AppText } from "../../common/AppText";
import { Button } from "../../common/Button";
import { useI18n } from "../../common/useI18n";
import { selectOperationTree } from "../../timer/selectOperationTree";
import { TimerHeader } from "../../timer/TimerHeader";
import { VideoWorkspace } from "../VideoWorkspace";
import { describeVideo } from "./describeVideo";
import { SessionChoicePrompt } from "./SessionChoicePrompt";
import type { OpenVideo } from "./useVideoSource";

interface VideoSessionGateProps {
  params: TimerParams;
  video: OpenVideo;
  onPickVideo: () => void;
}

/** Waits for the video's duration, which decides the session that the marks go into. */
export function VideoSessionGate({
  params,
  video,
  onPickVideo,
}: VideoSessionGateProps): ReactElement {
  const { t } = useI18n();
  const colors = useColorTokens();
  const appStore = useAppStore();
  // Read once: the session that the user is about to mark must not count as a match.
  const [operationTree] = useState(() => selectOperationTree(appStore.getState(), params));
  const [userChoice, setUserChoice] = useState<SessionChoice | null>(null);
  const videoDurationMs = useStore(video.playback.store, (state) => state.durationMs);
  const identity = { videoLabel: video.fileName ?? undefined, videoDurationMs };
  const choice =
    videoDurationMs > 0
      ? (userChoice ?? chooseSession(operationTree?.sessions ?? [], params.sessionId, identity))
      : null;

  if (choice?.kind === "open") {
    return (
      <VideoWorkspace
        params={{ ...params, sessionId: choice.session?.id }}
        video={video}
        identity={identity}
      />
    );
  }

  return (
    <>
      <TimerHeader
        title={operationTree?.operation.name ?? ""}
        subtitle={choice ? describeVideo(identity) : identity.videoLabel}
      />
      <View className="h-[30%] w-full items-center justify-center bg-black">
        {video.playback.player.surface}
        {!choice && <ActivityIndicator size="large" color={colors.accent} />}
      </View>
      <ScrollView
        contentContainerClassName="w-full max-w-lg grow gap-2 self-center p-4"
        alwaysBounceVertical={false}
      >
        {choice && operationTree ? (
          <SessionChoicePrompt
            match={choice.kind}
            session={choice.session}
            operationTree={operationTree}
            onChooseSession={(session) => setUserChoice({ kind: "open", session })}
          />
        ) : (
          <View className="grow gap-2 pt-2">
            <AppText role="heading" variant="subtitle">
              {t("videoTimer.loading.title")}
            </AppText>
            <AppText tone="muted">{t("videoTimer.loading.message")}</AppText>
          </View>
        )}
        <Button label={t("videoTimer.pick.another")} variant="secondary" onPress={onPickVideo} />
      </ScrollView>
    </>
  );
}
