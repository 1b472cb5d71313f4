import type { ReactElement } from "react";

import { Button } from "../common/Button";
import { ScreenHeader } from "../common/ScreenHeader";
import { useI18n } from "../common/useI18n";

interface TimerHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it, the header has no Finish button. */
  onFinish?: () => void;
}

export function TimerHeader({ title, subtitle, onFinish }: TimerHeaderProps): ReactElement {
  const { t } = useI18n();
  return (
    <ScreenHeader title={title} subtitle={subtitle} exit="close">
      {onFinish && (
        <Button label={t("timer.finish")} size="compact" className="mx-2" onPress={onFinish} />
      )}
    </ScreenHeader>
  );
}
