import PencilIcon from "lucide-react-native/icons/pencil";
import TimerIcon from "lucide-react-native/icons/timer";
import VideoIcon from "lucide-react-native/icons/video";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Session } from "../../domain/study/studySchemas";
import { describeSession } from "../../i18n/describeSession";
import { Icon, type IconComponent } from "../common/Icon";
import { SectionTitle } from "../common/SectionTitle";
import { useI18n } from "../common/useI18n";

const SESSION_ICONS: Record<Session["mode"], IconComponent> = {
  live: TimerIcon,
  video: VideoIcon,
  manual: PencilIcon,
};

export function SessionHeading({ session }: { session: Session }): ReactElement {
  const i18n = useI18n();
  return (
    <View className="flex-row items-center gap-2 px-1 pb-2.5 pt-4">
      <Icon icon={SESSION_ICONS[session.mode]} size={15} tone="muted" />
      <SectionTitle title={describeSession(session, i18n)} className="flex-1" />
    </View>
  );
}
