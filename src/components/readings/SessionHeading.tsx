import PencilIcon from "lucide-react-native/icons/pencil";
import TimerIcon from "lucide-react-native/icons/timer";
import VideoIcon from "lucide-react-native/icons/video";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Session } from "../../domain/study/studySchemas";
import { AppText } from "../common/AppText";
import { Icon, type IconComponent } from "../common/Icon";
import { useI18n } from "../common/useI18n";
import { describeSession } from "./describeReadings";

export const SESSION_ICONS: Record<Session["mode"], IconComponent> = {
  live: TimerIcon,
  video: VideoIcon,
  manual: PencilIcon,
};

export function SessionHeading({
  session,
  height,
}: {
  session: Session;
  height: number;
}): ReactElement {
  const i18n = useI18n();
  return (
    <View className="flex-row items-center gap-2 px-1 pt-2" style={{ height }}>
      <Icon icon={SESSION_ICONS[session.mode]} size={15} tone="muted" />
      <AppText
        role="heading"
        variant="caption"
        tone="muted"
        weight="semibold"
        numberOfLines={1}
        ellipsizeMode="middle"
        className="flex-1 uppercase tracking-[0.5px]"
      >
        {describeSession(session, i18n)}
      </AppText>
    </View>
  );
}
