import ListPlusIcon from "lucide-react-native/icons/list-plus";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { useI18n } from "../common/useI18n";
import { useAddElementSheet } from "../timer/useAddElementSheet";
import type { TimerSession } from "../timer/useTimerSession";

export function NoElementsState({ timer }: { timer: TimerSession }): ReactElement {
  const { t } = useI18n();
  const showAddElementSheet = useAddElementSheet(timer);
  return (
    <ScreenScrollView>
      <EmptyState
        icon={ListPlusIcon}
        title={t("liveTimer.noElements.title")}
        message={t("liveTimer.noElements.message")}
      >
        <Button label={t("timer.addElement.title")} icon={PlusIcon} onPress={showAddElementSheet} />
      </EmptyState>
    </ScreenScrollView>
  );
}
