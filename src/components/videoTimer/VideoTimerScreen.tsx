import type { ReactElement } from "react";

import type { ScreenProps } from "../../navigation/routeParams";
import { Screen } from "../common/Screen";
import { PickVideoPrompt } from "./source/PickVideoPrompt";
import { useVideoSource } from "./source/useVideoSource";
import { VideoSessionGate } from "./source/VideoSessionGate";

export function VideoTimerScreen({ route }: ScreenProps<"VideoTimer">): ReactElement {
  const { video, sourceError, pickVideo } = useVideoSource();

  return (
    <Screen colorScheme="dark" isFullWidth toastPlacement="top">
      {video && !sourceError ? (
        <VideoSessionGate
          key={video.pickId}
          params={route.params}
          video={video}
          onPickVideo={pickVideo}
        />
      ) : (
        <PickVideoPrompt params={route.params} sourceError={sourceError} onPickVideo={pickVideo} />
      )}
    </Screen>
  );
}
